import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { MS_PER_DAY, MS_PER_HOUR } from '../../../utils/units'
import ChoiceRow from '../controls/ChoiceRow'
import InputRow from '../controls/InputRow'

const SOLAR_MS_PER_DEG = MS_PER_DAY / 360
const SOLAR_HOUR_OPTIONS = [
  { value: 12, label: 'Noon' },
  { value: 21, label: 'Evening' },
  { value: 3, label: 'Late night' },
]
const SITES = {
  Turin: { latitude: 45, longitude: 7 },
  Quito: { latitude: -0.2, longitude: -78.5 },
  Canberra: { latitude: -35, longitude: 149 },
}
const CLOUD_OPTIONS = [
  { value: 0, label: 'Clear' },
  { value: 0.45, label: 'Patchy' },
  { value: 1, label: 'Overcast' },
]
const SKY_GLOW_OPTIONS = [
  { value: 0.3, label: 'Low' },
  { value: 1, label: 'Medium' },
  { value: 4, label: 'High' },
]

export default function SkySection({ simulator, services: { clock } }) {
  const { site, cloudCover, skyGlow } = useStore(simulator.store)
  const [timeMs, setTimeMs] = useState(clock.getTimeMs)
  const solarTimeMs = (timeMs + site.longitude * SOLAR_MS_PER_DEG) % MS_PER_DAY

  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(clock.getTimeMs()), 1000)
    return () => clearInterval(intervalId)
  }, [clock])

  function changeTime(nextTimeMs, conditionChanges) {
    clock.setTimeMs(nextTimeMs)
    simulator.setConditionsInBackground(conditionChanges)
    setTimeMs(nextTimeMs)
  }

  // The local time of day is kept, so that a night stays a night.
  function moveToSite(name) {
    const shiftMs = (site.longitude - SITES[name].longitude) * SOLAR_MS_PER_DEG
    changeTime(timeMs + shiftMs, { site: SITES[name] })
  }

  return (
    <>
      <ChoiceRow
        label='Time'
        options={SOLAR_HOUR_OPTIONS}
        value={Math.floor(solarTimeMs / MS_PER_HOUR)}
        onChange={(hour) => changeTime(timeMs - solarTimeMs + hour * MS_PER_HOUR)}
      />
      <InputRow
        label='Clock (UTC)'
        type='datetime-local'
        min='2000-01-01T00:00'
        max='2099-12-31T23:59'
        value={new Date(timeMs).toISOString().slice(0, 16)}
        onChange={(text) => changeTime(Date.parse(`${text}Z`))}
      />
      <ChoiceRow
        label='Site'
        options={Object.keys(SITES)}
        value={Object.keys(SITES).find(
          (name) =>
            SITES[name].latitude === site.latitude && SITES[name].longitude === site.longitude
        )}
        onChange={moveToSite}
      />
      <InputRow
        label='Degrees north'
        type='number'
        step='any'
        min={-90}
        max={90}
        value={site.latitude}
        onChange={(text) =>
          simulator.setConditionsInBackground({ site: { latitude: Number(text) } })
        }
      />
      <InputRow
        label='Degrees east'
        type='number'
        step='any'
        min={-180}
        max={180}
        value={site.longitude}
        onChange={(text) =>
          simulator.setConditionsInBackground({ site: { longitude: Number(text) } })
        }
      />
      <ChoiceRow
        label='Cloud'
        options={CLOUD_OPTIONS}
        value={cloudCover}
        onChange={(value) => simulator.setConditions({ cloudCover: value })}
      />
      <ChoiceRow
        label='Light pollution'
        options={SKY_GLOW_OPTIONS}
        value={skyGlow}
        onChange={(value) => simulator.setConditions({ skyGlow: value })}
      />
    </>
  )
}
