import { Fragment, type ReactElement } from 'react';
import { version } from '../../package.json';
import { InfoRow, RowDivider } from '../components/ListRow';
import { Panel } from '../components/Panel';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import type { ScreenProps } from './routes';
import { AdvisoryPoints } from './shared/AdvisoryPoints';

const SECTIONS = {
  'What the estimates rest on': {
    Grip: 'The force along the ground, against a friction value for your tyres and surface. Tarmac and snow values mostly follow published tyre tests. Values for gravel, rock, sand and mud are rough estimates, not measurements, and ice is slicker than the snow value.',
    Tip: 'The same force, against the point at which a rigid vehicle with your track, wheelbase and centre of gravity lifts its wheels. Springs and tyres give way, so a real vehicle tips earlier.',
    'Centre of gravity':
      'Measured, derived from a rollover rating, or estimated from the roof height; the vehicle editor says which. Lift and roof load raise it. Passengers and cargo are not counted.',
  },
  Privacy: {
    'Nothing leaves this phone':
      'There is no account, no advertising and no network access. Motion data is processed here, and a card goes only where you share it.',
  },
  Credits: {
    'Transport Canada':
      'Canadian Vehicle Specifications. Contains information licensed under the Open Government Licence – Canada.',
    NHTSA:
      'Static stability factors and measured centres of gravity, from the US National Highway Traffic Safety Administration.',
    'Tyre tests':
      'Stopping-distance ratios from TÜV Süd, ADAC, What Car, Auto Bild, Edmunds and Consumer Reports.',
    'Type and icons':
      'Barlow, by the Barlow Project Authors, under the SIL Open Font License. Lucide icons, under the ISC License.',
  },
};

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title="About Sidehill" onBack={navigation.goBack}>
      <AdvisoryPoints />
      {Object.entries(SECTIONS).map(([sectionTitle, rows]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          <Panel isList>
            {Object.entries(rows).map(([title, detail], index) => (
              <Fragment key={title}>
                {index > 0 && <RowDivider />}
                <InfoRow title={title} detail={detail} />
              </Fragment>
            ))}
          </Panel>
        </Section>
      ))}
      <Text variant="caption" color="textMuted" isCentered>
        Sidehill {version}
      </Text>
    </Screen>
  );
}
