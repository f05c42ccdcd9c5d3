import { parseArgs } from 'node:util';
import { launchPreview } from './browser/launchPreview';
import { PhoneDriver } from './screenshots/PhoneDriver';
import { publishScreenshots } from './screenshots/publishScreenshots';
import { SCENARIOS } from './screenshots/scenarios';
import { VARIANTS, type VariantName } from './screenshots/variants';

const OUTPUT_DIRECTORY = 'output/screenshots';

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scenario: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const variantNames = (Object.keys(VARIANTS) as VariantName[]).filter(
    name => values.variant?.includes(name) ?? true,
  );
  const scenarios = Object.entries(SCENARIOS).filter(
    ([name]) => values.scenario?.includes(name) ?? true,
  );
  const preview = await launchPreview();
  try {
    for (const [name, runScenario] of scenarios) {
      const phone = await PhoneDriver.launch(preview, {
        outputDirectory: OUTPUT_DIRECTORY,
        variantNames,
      });
      await runScenario(phone);
      await phone.page.close();
      console.log(`Captured ${name}`);
    }
  } finally {
    await preview.close();
  }
  if (!values.scenario && !values.variant) {
    await publishScreenshots(OUTPUT_DIRECTORY);
  }
}

captureScreenshots();
