import Page from '../components/Page'

export default function AlignScreen() {
  return <Page />
}
