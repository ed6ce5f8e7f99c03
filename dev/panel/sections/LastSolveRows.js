import { useStore } from 'zustand'
import ValueRow from '../controls/ValueRow'

/** The app's own answer for the newest frame, to compare with what is known about a photo. */
export default function LastSolveRows({ solveStore }) {
  const result = useStore(solveStore, (solve) => solve.result)

  if (!result?.solved) return <p>The app’s answer shows here once Align or Guide solves a frame.</p>
  return (
    <>
      <ValueRow label='Solved RA' value={`${result.raDeg.toFixed(3)}°`} />
      <ValueRow label='Solved Dec' value={`${result.decDeg.toFixed(3)}°`} />
      <ValueRow label='Solve time' value={`${Math.round(result.durationMs)} ms`} />
    </>
  )
}
