import Page from '../components/Page'

export default function GuideScreen() {
  return <Page />
}
