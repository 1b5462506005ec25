import { useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { formatConditionValue, LINK_FIELDS, PHONE_FIELD_GROUPS, type ConditionField } from '@/dev/page/conditionFields';
import { GalleryList } from '@/dev/page/GalleryList';
import { PHONE_IDS, type Simulation } from '@/dev/simulation/Simulation';
import type { SimulationClock } from '@/dev/simulation/SimulationClock';

const SKIP_DURATIONS_MIN = [1, 2, 8];

interface ConditionInputProps<Conditions> {
  store: StoreApi<Conditions>;
  field: ConditionField<Conditions>;
  label: string;
}

function ConditionInput<Conditions>({ store, field, label }: ConditionInputProps<Conditions>): ReactNode {
  const { name, values, unit } = field;
  const value = useStore(store, (conditions) => conditions[name]);

  function setValue(newValue: unknown): void {
    store.setState((conditions) => ({ ...conditions, [name]: newValue }));
  }

  if (!values) {
    return <input type="checkbox" aria-label={label} checked={value === true} onChange={() => setValue(!value)} />;
  }
  return (
    <select
      aria-label={label}
      className={value === store.getInitialState()[name] ? undefined : 'changed'}
      value={String(value)}
      onChange={(event) => setValue(values[event.target.selectedIndex])}
    >
      {values.map((option) => (
        <option key={String(option)} value={String(option)}>
          {formatConditionValue(option, unit)}
        </option>
      ))}
    </select>
  );
}

function SkipTimeButtons({ clock }: { clock: SimulationClock }): ReactNode {
  const [isSkipping, setIsSkipping] = useState(false);

  async function skipTime(durationMin: number): Promise<void> {
    setIsSkipping(true);
    await clock.advanceTime(durationMin * 60_000);
    setIsSkipping(false);
  }

  return SKIP_DURATIONS_MIN.map((durationMin) => (
    <button key={durationMin} disabled={isSkipping} onClick={() => skipTime(durationMin)}>
      +{durationMin} min
    </button>
  ));
}

export function ConditionsPanel({ simulation }: { simulation: Simulation }): ReactNode {
  const { clock, link, phones } = simulation;
  return (
    <aside>
      <header>
        <h1>Viewpair preview</h1>
        <p>
          The app is real. The camera, link and store are simulated. Choose camera on one phone and monitor on the
          other.
        </p>
      </header>
      <details open>
        <summary>Gallery</summary>
        <ul className="gallery">
          {PHONE_IDS.map((id) => (
            <GalleryList key={id} phone={phones[id]} />
          ))}
        </ul>
      </details>
      <details open>
        <summary>Link and time</summary>
        {LINK_FIELDS.map((field) => (
          <div className="row" key={field.name}>
            <span>{field.label}</span>
            <ConditionInput store={link} field={field} label={field.label} />
          </div>
        ))}
        <div className="row">
          <span>Skip time</span>
          <SkipTimeButtons clock={clock} />
        </div>
      </details>
      {Object.entries(PHONE_FIELD_GROUPS).map(([title, fields], groupIndex) => (
        <details key={title} open={groupIndex === 0}>
          <summary>{title}</summary>
          <div className="row column-titles">
            <span />
            <span>Left phone</span>
            <span>Right phone</span>
          </div>
          {fields.map((field) => (
            <div className="row" key={field.name}>
              <span>{field.label}</span>
              {PHONE_IDS.map((id) => (
                <ConditionInput
                  key={id}
                  store={phones[id].conditions}
                  field={field}
                  label={`${field.label}, ${id} phone`}
                />
              ))}
            </div>
          ))}
        </details>
      ))}
    </aside>
  );
}
