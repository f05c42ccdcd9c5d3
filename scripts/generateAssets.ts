import { writeImages } from './assets/writeImages';
import { writeTones } from './assets/writeTones';

async function generateAssets(): Promise<void> {
  await writeTones();
  await writeImages();
}

generateAssets();
