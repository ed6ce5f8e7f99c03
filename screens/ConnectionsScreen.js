import Page from '../components/Page'

export default function ConnectionsScreen() {
  return <Page />
}
