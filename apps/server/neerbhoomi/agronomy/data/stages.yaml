# The start of each stage after the initial one, in % of the crop's duration. The figures are
# model-written, and agree with the days of the knowledge base's irrigation stages.

rice: {tillering: 10, panicle_initiation: 37, flowering: 61, grain_filling: 73, late: 87}
wheat:
  crown_root: 14
  tillering: 22
  jointing: 38
  heading: 56
  flowering: 63
  grain_filling: 70
  late: 87
cotton: {development: 12, budding: 24, flowering: 36, boll_development: 55, late: 78}
maize: {knee_high: 18, development: 29, tasselling: 40, grain_filling: 58, late: 84}
mustard: {branching: 20, flowering: 34, pod_filling: 53, late: 84}
chickpea: {branching: 20, flowering: 42, pod_filling: 59, late: 85}
soybean: {branching: 18, flowering: 36, pod_filling: 54, late: 84}
onion: {development: 13, bulb_formation: 39, bulb_enlargement: 56, late: 87}
sugarcane: {tillering: 12, grand_growth: 33, late: 74}
chilli: {development: 9, flowering: 22, fruit_development: 37}
groundnut: {development: 12, flowering: 23, pegging: 35, pod_filling: 54, late: 84}
green_gram: {branching: 25, flowering: 48, pod_filling: 66, late: 85}
potato: {development: 19, tuber_initiation: 31, tuber_bulking: 48, late: 86}
black_gram: {branching: 22, flowering: 40, pod_filling: 58, late: 85}
tomato: {development: 11, flowering: 24, fruit_development: 40}
banana: {development: 16, grand_growth: 40, bunch_emergence: 66, fruit_development: 76}
