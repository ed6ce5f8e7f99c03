import Page from '../components/Page'

export default function LogScreen() {
  return <Page />
}
