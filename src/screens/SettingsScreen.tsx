import { Fragment, type ReactElement } from 'react';
import type { AlertCue } from '../api/services';
import { THEME_PREFERENCES, UNIT_SYSTEMS, type Settings } from '../api/settings/settingsSchema';
import {
  CircleOffIcon,
  InfoIcon,
  OctagonAlertIcon,
  PlayIcon,
  TriangleAlertIcon,
  VibrateIcon,
  Volume2Icon,
} from '../components/icons';
import { ListRow, RowDivider, SwitchRow } from '../components/ListRow';
import { Panel } from '../components/Panel';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { useColors } from '../components/theme';
import { useAppState, useServices } from './AppContext';
import type { ScreenProps } from './routes';
import { useAsyncAction } from './useAsyncAction';

const CUE_ROWS = [
  {
    cue: 'tipWarning',
    title: 'Tip above 80%',
    detail: 'Sounds once',
    icon: TriangleAlertIcon,
    iconColor: 'warning',
  },
  {
    cue: 'tipDanger',
    title: 'Tip above 95%',
    detail: 'Repeats until it drops',
    icon: OctagonAlertIcon,
    iconColor: 'danger',
  },
  {
    cue: 'gripWarning',
    title: 'Grip above 80%',
    detail: 'Sounds once',
    icon: TriangleAlertIcon,
    iconColor: 'warning',
  },
  {
    cue: 'gripDanger',
    title: 'Grip above 95%',
    detail: 'Sounds once',
    icon: OctagonAlertIcon,
    iconColor: 'danger',
  },
  {
    cue: 'readingLost',
    title: 'Reading lost',
    detail: 'Phone moved or sensors stopped',
    icon: CircleOffIcon,
    iconColor: 'textMuted',
  },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const colors = useColors();
  const { alertPlayer } = useServices();
  const settings = useAppState(state => state.settings);
  const updateSettings = useAppState(state => state.updateSettings);
  const { runEveryAction, errorMessage } = useAsyncAction();

  function saveChanges(changes: Partial<Settings>): void {
    runEveryAction(() => updateSettings(changes));
  }

  function previewCue(cue: AlertCue): void {
    alertPlayer.playTone(cue);
    if (settings.vibrationEnabled) {
      alertPlayer.vibrate(cue);
    }
  }

  return (
    <Screen title="Settings" onBack={navigation.goBack} errorMessage={errorMessage}>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_SYSTEMS}
          optionLabels={{ metric: 'Metric', imperial: 'Imperial' }}
          value={settings.units}
          onChange={units => saveChanges({ units })}
        />
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_PREFERENCES}
          optionLabels={{ system: 'System', day: 'Day', night: 'Night' }}
          value={settings.theme}
          onChange={theme => saveChanges({ theme })}
        />
      </Section>
      <Section title="Alerts">
        <Panel isList>
          <SwitchRow
            title="Sound"
            detail="Plays over music, and on silent"
            icon={Volume2Icon}
            isOn={settings.soundEnabled}
            onChange={soundEnabled => saveChanges({ soundEnabled })}
          />
          <RowDivider />
          <SwitchRow
            title="Vibration"
            icon={VibrateIcon}
            isOn={settings.vibrationEnabled}
            onChange={vibrationEnabled => saveChanges({ vibrationEnabled })}
          />
        </Panel>
      </Section>
      <Section title="Hear each tone">
        <Panel isList>
          {CUE_ROWS.map(({ cue, ...row }, index) => (
            <Fragment key={cue}>
              {index > 0 && <RowDivider />}
              <ListRow
                {...row}
                accessory={<PlayIcon color={colors.text} size={20} />}
                onPress={() => previewCue(cue)}
              />
            </Fragment>
          ))}
        </Panel>
      </Section>
      <Panel isList>
        <ListRow
          title="About Sidehill"
          detail="What the estimates rest on, and credits"
          icon={InfoIcon}
          onPress={() => navigation.navigate('About')}
        />
      </Panel>
    </Screen>
  );
}
