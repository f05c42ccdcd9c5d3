import { useRef, useState, type ReactElement } from 'react';
import { SCREEN_SIZES, type ScreenSizeName } from '../screenSizes';
import type { SimulatedDevice } from '../SimulatedDevice';
import { Choice, Group } from './inputs';
import { SimulatorControls } from './SimulatorControls';

const SIZE_LABELS = Object.fromEntries(
  Object.entries(SCREEN_SIZES).map(([name, { label }]) => [name, label]),
) as Record<ScreenSizeName, string>;

/** The app runs in a frame, so that its window has the size of a phone. */
export function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<SimulatedDevice>();
  const [sizeName, setSizeName] = useState<ScreenSizeName>('phone');
  const { width, height } = SCREEN_SIZES[sizeName];

  function connectDevice(): void {
    const phone = frameRef.current?.contentWindow;
    setDevice(phone?.simulatedDevice);
    phone?.addEventListener('deviceready', () => setDevice(phone.simulatedDevice));
  }

  return (
    <main>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Sidehill"
          src="./phone.html"
          width={width}
          height={height}
          onLoad={connectDevice}
        />
      </div>
      <aside>
        <h1>Sidehill simulator</h1>
        {device && (
          <SimulatorControls
            device={device}
            onKill={() => frameRef.current?.contentWindow?.location.reload()}
          />
        )}
        <Group title="Screen">
          <Choice label="Size" options={SIZE_LABELS} value={sizeName} onChange={setSizeName} />
        </Group>
      </aside>
    </main>
  );
}
