import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PARKED_LEVEL } from '../deviceState';
import type { SimulatedDevice } from '../SimulatedDevice';
import { Choice, Group, Slider, Toggle } from './inputs';

const VEHICLE_SLIDERS = [
  { field: 'rollDeg', label: 'Side slope', unit: '°', min: -50, max: 50 },
  { field: 'pitchDeg', label: 'Climb', unit: '°', min: -45, max: 45 },
  { field: 'lateralG', label: 'Corner', unit: 'g', min: -1, max: 1 },
  { field: 'longitudinalG', label: 'Brake or accelerate', unit: 'g', min: -1, max: 1 },
  { field: 'washboardG', label: 'Washboard', unit: 'g', min: 0, max: 1 },
] as const;

const MOUNT_SLIDERS = [
  { field: 'yawDeg', label: 'Turn the mount', unit: '°', min: -180, max: 180 },
  { field: 'leanBackDeg', label: 'Lean it back', unit: '°', min: -20, max: 90 },
  { field: 'rotationDeg', label: 'Rotate the phone', unit: '°', min: -180, max: 180 },
] as const;

interface SimulatorControlsProps {
  device: SimulatedDevice;
  onKill: () => void;
}

export function SimulatorControls({ device, onKill }: SimulatorControlsProps): ReactElement {
  const state = useStore(device.store);
  const { setState } = device.store;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: Promise<void>): void {
    setErrorMessage(null);
    action.catch((error: Error) => setErrorMessage(error.message));
  }

  async function startDemo(): Promise<void> {
    await device.loadSampleVehicles();
    setState({ program: 'trail' });
  }

  async function loadRecording(files: File[]): Promise<void> {
    const setup = files.find(file => file.name.endsWith('.json'));
    const recording = files.find(file => file !== setup);
    if (recording === undefined) {
      throw new Error('Choose a recording CSV, alone or together with its setup JSON.');
    }
    await device.loadRecording(
      recording.name.replace(/\.csv$/i, ''),
      await recording.text(),
      await setup?.text(),
    );
  }

  return (
    <>
      <Group title="Start here">
        <button type="button" className="primary" onClick={() => runAction(startDemo())}>
          Load sample vehicles and play a trail
        </button>
        <p>
          Then tap <b>Weekend rig</b> and <b>Start drive</b> on the phone.
        </p>
      </Group>
      <Group title="Vehicle">
        <div className="buttons">
          <button type="button" onClick={() => setState(PARKED_LEVEL)}>
            Park on level ground
          </button>
          <Toggle
            label="Play trail"
            isOn={state.program === 'trail'}
            onChange={isOn => setState({ program: isOn ? 'trail' : 'manual' })}
          />
          <Toggle
            label="Pull away"
            isOn={state.program === 'pullAway'}
            onChange={isOn => setState({ program: isOn ? 'pullAway' : 'manual' })}
          />
        </div>
        {VEHICLE_SLIDERS.map(({ field, ...slider }) => (
          <Slider
            key={field}
            {...slider}
            value={state[field]}
            onChange={value => setState({ program: 'manual', [field]: value })}
          />
        ))}
      </Group>
      <Group title="Mount">
        {MOUNT_SLIDERS.map(({ field, ...slider }) => (
          <Slider
            key={field}
            {...slider}
            value={state.mount[field]}
            onChange={value => setState({ mount: { ...state.mount, [field]: value } })}
          />
        ))}
        <div className="buttons">
          <Toggle
            label="Shake"
            isOn={state.isShaking}
            onChange={isShaking => setState({ isShaking })}
          />
          <Toggle
            label="Pick the phone up"
            isOn={state.isPickedUp}
            onChange={isPickedUp => setState({ isPickedUp })}
          />
        </div>
      </Group>
      <Group title="Phone">
        <Choice
          label="Sensors"
          options={{ running: 'Sensors run', stalled: 'Sensors stall', missing: 'No sensors' }}
          value={state.sensors}
          onChange={sensors => setState({ sensors })}
        />
        <div className="buttons">
          <Toggle
            label="In background"
            isOn={!state.isForeground}
            onChange={isOn => setState({ isForeground: !isOn })}
          />
          <Toggle
            label="Storage full"
            isOn={state.storage === 'writesFail'}
            onChange={isOn => setState({ storage: isOn ? 'writesFail' : 'working' })}
          />
          <button type="button" onClick={onKill}>
            Kill and relaunch
          </button>
          <button type="button" onClick={() => runAction(device.eraseData())}>
            Erase data
          </button>
        </div>
        <p>Last request to the phone: {state.lastEvent ?? 'none'}</p>
      </Group>
      <Group title="Recording">
        <input
          type="file"
          aria-label="Recording files"
          accept=".csv,.json"
          multiple
          onChange={event => runAction(loadRecording([...(event.target.files ?? [])]))}
        />
        <p>
          {state.program === 'recording'
            ? `Tap ${state.recording?.name} and Start drive to play it.`
            : 'A CSV of t_ms,ax,ay,az,gx,gy,gz, with its setup JSON if it has one.'}
        </p>
        {errorMessage !== null && <p role="alert">{errorMessage}</p>}
      </Group>
    </>
  );
}
