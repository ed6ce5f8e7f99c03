import Page from '../components/Page'

export default function TelescopesScreen() {
  return <Page />
}
