import Page from '../components/Page'

export default function CatalogScreen() {
  return <Page />
}
