// Names in d3-celestial that neither the IAU nor present-day star atlases use.
const OBSOLETE_NAMES = new Set(
  `Adfar Aldib, Aggia, Akfa Farkadain, Al Aghnam, Al Athfar, Al Butain, Al Dafirah, Al Dhih,
  Al Jabhah, Al Kaff al Jidhmah, Al Kalb al Rai, Al Kidr, Al Kiladah, Al Kumm, Al Minlear al Asad,
  Al Naymat, Al Salib, Al Sharasif, Al Taj, Al Thalimain Posterior, Al Thalimain Prior, Al Ukud,
  Al Zara, Alahakan, Alava, Albulaan, Albulan, Aldhiba, Alhaud, Alhiba, Alkalbain, Almizan,
  Alnitham, Alrial, Althiba, Aludhi, Anwa Farkadain, Apami-Atsa, Arm, Arsh al Jauzah, Athafi,
  Aulad Alnathlat, Barani, Ceginus, Choo, Circitores, Deneb al Okab Borealis, Dheneb,
  Deneb Kaitos Shemali, Dolones, Dsiban, Fum al Faras, Fum al Hui, Garafsa, Girtab, Grafias,
  Hamalwarid, Heka, Isis, Jabhat Acrabi, Kabalfird, Ke Kwan, KeKouan, Kissin, Koleon,
  Kursi al Jabbar, Kursi al Jauzah, Kuton, Labr, Manica, Manubrij, Marfak, Men, Minazal,
  Misam al Thurayya, Mizan, Mizan Batil, Mula, Muliphen, Museida, Namalsadirah, Nasak Shamiya,
  Nasak Yamani, Nash, Nasr Alwaki, Nucatai, Persian, Ruchba, Sadalmatar, Sadalmulk, Sadalnazi,
  Sadaltager, Sadr al Kaitos, Saif al Jabbar, Saik, Seat, Suudalnujum, Tais, Thail, Thiba, Udra,
  Vanant, Wei, Yen, Zubanah, Zuben Hakrabi, Zubrah`.split(/,\s+/)
)

// Where d3-celestial gives one name to several stars, the Hipparcos number of its rightful owner.
const NAME_OWNERS = new Map([
  ['Alnair', 109268],
  ['Angetenar', 13288],
  ['Atik', 17448],
  ['Beemim', 20535],
  ['Castula', 4422],
  ['Fawaris', 97165],
  ['Kuma', 85829],
  ['Markab', 113963],
  ['Markeb', 45941],
  ['Menkar', 14135],
  ['Muscida', 41704],
  ['Nembus', 7607],
  ['Propus', 29655],
  ['Tarazed', 97278],
  ['Terebellum', 98066],
  ['Ukdah', 47431],
  ['Zubenelgenubi', 72622],
])

/** Whether `name` is in current use for the star with Hipparcos number `hip`. */
export function isCurrentStarName(name, hip) {
  return name !== '' && !OBSOLETE_NAMES.has(name) && (NAME_OWNERS.get(name) ?? hip) === hip
}
