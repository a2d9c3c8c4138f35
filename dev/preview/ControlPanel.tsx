import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Simulation } from '../fakes/simulation';
import { buildSampleRecords } from '../records/sampleRecords';
import { previewControls } from './previewControls';
import { simulationStore } from './simulationStore';
import { TransferControls } from './TransferControls';

type KeyOfType<Value> = {
  [Key in keyof Simulation]: Simulation[Key] extends Value ? Key : never;
}[keyof Simulation];

interface ControlProps<Value> {
  label: string;
  name: KeyOfType<Value>;
}

function Checkbox({ label, name }: ControlProps<boolean>): ReactElement {
  const isChecked = useStore(simulationStore, (simulation) => simulation[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => simulationStore.setState({ [name]: !isChecked })}
      />
    </label>
  );
}

function NumberInput({
  label,
  name,
  limit,
}: ControlProps<number> & { limit: number }): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        defaultValue={simulationStore.getState()[name]}
        onChange={({ target }) =>
          Math.abs(target.valueAsNumber) <= limit &&
          simulationStore.setState({ [name]: target.valueAsNumber })
        }
      />
    </label>
  );
}

function Select({
  label,
  name,
  options,
}: ControlProps<string> & { options: string[] }): ReactElement {
  const value = useStore(simulationStore, (simulation) => simulation[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => simulationStore.setState({ [name]: target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

async function loadSampleData(): Promise<void> {
  await previewControls.insertRecords(buildSampleRecords());
  location.reload();
}

export function ControlPanel(): ReactElement {
  return (
    <aside className="control-panel">
      <h1>Fundort preview</h1>
      <p>
        Files that the app shares, mails or saves arrive as downloads. Escape closes a sheet, as
        Android’s back button does.
      </p>
      <button onClick={loadSampleData}>Load sample data</button>
      <h2>Location</h2>
      <Select
        label="Permission"
        name="locationAccess"
        options={['granted', 'approximate', 'denied', 'disabled']}
      />
      <Checkbox label="Satellite signal" name="hasLocationSignal" />
      <NumberInput label="Latitude" name="lat" limit={90} />
      <NumberInput label="Longitude" name="lon" limit={180} />
      <NumberInput label="Accuracy (m)" name="accuracyM" limit={100_000} />
      <h2>Phone</h2>
      <Checkbox label="Camera permission" name="isCameraAllowed" />
      <Checkbox label="Wi-Fi" name="isWifiConnected" />
      <Checkbox label="Mail account" name="hasMailAccount" />
      <Select
        label="Export directory"
        name="exportDirectory"
        options={['fixed', 'picked', 'cancelled']}
      />
      <Checkbox label="Disk full" name="isDiskFull" />
      <Select
        label="Database reads"
        name="databaseReads"
        options={['working', 'pending', 'failing']}
      />
      <TransferControls />
    </aside>
  );
}
