/** The bundled sky data. Each file is evaluated on first use, not while the app starts. */
export const skyData = {
  loadCatalogData: () => ({
    deepSky: require('../assets/data/deepSky.json'),
    stars: require('../assets/data/stars.json'),
    searchIndex: require('../assets/data/searchIndex.json'),
  }),
  loadChartData: () => require('../assets/data/chart.json'),
}
