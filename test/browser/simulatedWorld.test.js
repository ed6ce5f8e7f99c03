import { openApp } from './support/openApp'

test('the clock, the tube and the conditions survive a restart', async () => {
  const app = await openApp()
  await app.setTime('2027-03-08T22:00:00Z')
  await app.setConditions({ cloudCover: 0.5, isOnline: false })
  await app.pointAt({ altitudeDeg: 30, azimuthDeg: 250 })

  await app.restartApp()

  const pointing = await app.callDev('simulator.getTruePointing')
  expect(pointing.altitudeDeg).toBeCloseTo(30)
  expect(pointing.azimuthDeg).toBeCloseTo(250)
  expect(new Date(await app.callDev('clock.getTimeMs')).toISOString()).toMatch('2027-03-08T22:0')
  expect(await app.callDev('simulator.getConditions')).toMatchObject({ cloudCover: 0.5 })
  expect(await app.callDev('network.isOnline')).toBe(false)
})
