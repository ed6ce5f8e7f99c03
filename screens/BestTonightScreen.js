import Page from '../components/Page'

export default function BestTonightScreen() {
  return <Page />
}
