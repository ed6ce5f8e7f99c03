import Page from '../components/Page'

export default function SettingsScreen() {
  return <Page />
}
