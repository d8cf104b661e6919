# Registered uses, the preferred product first. Each amount is within its registered range.
# days_after_sowing is model-written where the register gives no timing.
- ingredient: clodinafop_metsulfuron
  name: 15% + 1% WP
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: mixed, method: post_emergence, days_after_sowing: [30, 35], active_g: 64, amount: 400, water_litres: 375}
- ingredient: pinoxaden
  name: 5.1% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: grasses, method: post_emergence, days_after_sowing: [30, 35], active_g: 40, amount: 800, water_litres: 225}
- ingredient: clodinafop
  name: 15% WP
  sources: [cibrc_herbicides, pau_rabi]
  uses:
    - {crop_code: wheat, weed_kind: grasses, method: post_emergence, days_after_sowing: [30, 35], active_g: 60, amount: 400, water_litres: 375}
- ingredient: sulfosulfuron
  name: 75% WG
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: grasses, method: post_emergence, days_after_sowing: [30, 35], active_g: 25, amount: 33.3, water_litres: 200}
- ingredient: pretilachlor
  name: 50% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: rice, weed_kind: mixed, method: pre_emergence, days_after_sowing: [2, 3], active_g: 750, amount: 1500, water_litres: 500}
- ingredient: bispyribac
  name: 10% SC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: rice, weed_kind: mixed, method: post_emergence, days_after_sowing: [10, 25], active_g: 25, amount: 250, water_litres: 300}
- ingredient: pendimethalin
  name: 30% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: cotton, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 750, amount: 2500, water_litres: 500}
    - {crop_code: soybean, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 750, amount: 2500, water_litres: 500}
    - {crop_code: pigeon_pea, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 700, amount: 2500, water_litres: 500}
    - {crop_code: wheat, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 1000, amount: 3300, water_litres: 700}
    - {crop_code: rice, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 1000, amount: 3300, water_litres: 700}
- ingredient: atrazine
  name: 50% WP
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: maize, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 3], active_g: 625, amount: 1250, water_litres: 500}
    - {crop_code: sugarcane, weed_kind: mixed, method: pre_emergence, days_after_sowing: [2, 3], active_g: 1000, amount: 2000, water_litres: 500}
- ingredient: tembotrione
  name: 34.4% SC
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: maize, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 20], active_g: 120, amount: 286, water_litres: 500}
- ingredient: imazethapyr
  name: 10% SL
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: soybean, weed_kind: mixed, method: post_emergence, days_after_sowing: [10, 20], active_g: 75, amount: 750, water_litres: 375}
    - {crop_code: groundnut, weed_kind: mixed, method: post_emergence, days_after_sowing: [10, 20], active_g: 100, amount: 1000, water_litres: 375}
    - {crop_code: black_gram, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 20], active_g: 75, amount: 750, water_litres: 375}
    - {crop_code: green_gram, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 20], active_g: 75, amount: 750, water_litres: 375}
    - {crop_code: pigeon_pea, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 20], active_g: 75, amount: 750, water_litres: 375}
- ingredient: imazethapyr_imazamox
  name: 35% + 35% WG
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: guar, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 20], active_g: 70, amount: 100, water_litres: 500}
- ingredient: metribuzin
  name: 70% WP
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: potato, weed_kind: mixed, method: pre_emergence, days_after_sowing: [3, 4], active_g: 525, amount: 750, water_litres: 750}
    - {crop_code: sugarcane, weed_kind: mixed, method: post_emergence, days_after_sowing: [25, 30], active_g: 1050, amount: 1500, water_litres: 750}
- ingredient: propaquizafop_oxyfluorfen
  name: 5% + 12% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: onion, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 25], active_g: 148.75, amount: 875, water_litres: 500}
- ingredient: oxyfluorfen
  name: 23.5% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: onion, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 3], active_g: 100, amount: 425, water_litres: 500}
    - {crop_code: mint, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 3], active_g: 206, amount: 904, water_litres: 500}
- ingredient: oxadiargyl
  name: 6% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: cumin, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 3], active_g: 60, amount: 1000, water_litres: 500}
    - {crop_code: mustard, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 3], active_g: 90, amount: 1500, water_litres: 500}
- ingredient: propaquizafop
  name: 10% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: soybean, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 50, amount: 500, water_litres: 500}
    - {crop_code: black_gram, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 75, amount: 750, water_litres: 500}
    - {crop_code: onion, weed_kind: grasses, method: post_emergence, days_after_sowing: [20, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: cotton, weed_kind: grasses, method: post_emergence, days_after_sowing: [20, 30], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: groundnut, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: tomato, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: guar, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: chickpea, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: chilli, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: sesame, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
    - {crop_code: jute, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 62.5, amount: 625, water_litres: 500}
- ingredient: halosulfuron
  name: 75% WG
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: sugarcane, weed_kind: sedges, method: post_emergence, days_after_sowing: [30, 45], active_g: 60, amount: 80, water_litres: 375}
    - {crop_code: maize, weed_kind: sedges, method: post_emergence, days_after_sowing: [15, 25], active_g: 67.5, amount: 90, water_litres: 375}
    - {crop_code: bottle_gourd, weed_kind: sedges, method: post_emergence, days_after_sowing: [15, 25], active_g: 67.5, amount: 90, water_litres: 375}
- ingredient: metsulfuron
  name: 20% WG
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [30, 35], active_g: 4, amount: 20, water_litres: 500}
    - {crop_code: rice, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [20, 25], active_g: 4, amount: 20, water_litres: 500}
- ingredient: two_four_d
  name: amine salt 58% SL
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [35, 45], active_g: 500, amount: 860, water_litres: 500}
    - {crop_code: maize, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [20, 25], active_g: 500, amount: 860, water_litres: 400}
- ingredient: pendimethalin
  name: 38.7% CS
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: chilli, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 580.5, amount: 1500, water_litres: 500}
    - {crop_code: onion, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 580.5, amount: 1500, water_litres: 500}
    - {crop_code: groundnut, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 580.5, amount: 1500, water_litres: 375}
    - {crop_code: mustard, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 338.6, amount: 875, water_litres: 375}
    - {crop_code: cumin, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 2], active_g: 580.5, amount: 1500, water_litres: 375}
- ingredient: pyroxasulfone
  name: 85% WG
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: grasses, method: pre_emergence, days_after_sowing: [1, 2], active_g: 127.5, amount: 150, water_litres: 500}
    - {crop_code: soybean, weed_kind: grasses, method: pre_emergence, days_after_sowing: [1, 2], active_g: 127.5, amount: 150, water_litres: 500}
- ingredient: carfentrazone
  name: 40% DF
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: wheat, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [25, 35], active_g: 20, amount: 50, water_litres: 400}
- ingredient: butachlor
  name: 50% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: rice, weed_kind: mixed, method: pre_emergence, days_after_sowing: [2, 3], active_g: 1250, amount: 2500, water_litres: 500}
- ingredient: pyrazosulfuron
  name: 10% WP
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: rice, weed_kind: mixed, method: pre_emergence, days_after_sowing: [3, 7], active_g: 15, amount: 150, water_litres: 500}
- ingredient: ethoxysulfuron
  name: 15% WDG
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: rice, weed_kind: sedges, method: post_emergence, days_after_sowing: [10, 20], active_g: 15, amount: 100, water_litres: 500}
- ingredient: fenoxaprop
  name: 6.7% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: rice, weed_kind: grasses, method: post_emergence, days_after_sowing: [20, 25], active_g: 56.6, amount: 812.5, water_litres: 375}
- ingredient: topramezone
  name: 33.6% SC
  needs_surfactant: true
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: maize, weed_kind: mixed, method: post_emergence, days_after_sowing: [15, 25], active_g: 25.2, amount: 75, water_litres: 375}
- ingredient: diclosulam
  name: 84% WDG
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: soybean, weed_kind: mixed, method: pre_emergence, days_after_sowing: [1, 3], active_g: 22, amount: 26.2, water_litres: 500}
- ingredient: pyrithiobac
  name: 10% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: cotton, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [20, 30], active_g: 62.5, amount: 625, water_litres: 500}
- ingredient: quizalofop
  name: 5% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: soybean, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 37.5, amount: 750, water_litres: 500}
    - {crop_code: cotton, weed_kind: grasses, method: post_emergence, days_after_sowing: [20, 30], active_g: 50.5, amount: 1000, water_litres: 500}
    - {crop_code: groundnut, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 37.5, amount: 750, water_litres: 500}
    - {crop_code: black_gram, weed_kind: grasses, method: post_emergence, days_after_sowing: [15, 25], active_g: 37.5, amount: 750, water_litres: 500}
    - {crop_code: onion, weed_kind: grasses, method: post_emergence, days_after_sowing: [20, 25], active_g: 37.5, amount: 750, water_litres: 375}
- ingredient: haloxyfop
  name: 10.5% EC
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: mint, weed_kind: grasses, method: post_emergence, days_after_sowing: [20, 30], active_g: 108, amount: 1000, water_litres: 500}
- ingredient: two_four_d
  name: sodium salt 80% WP
  sources: [cibrc_herbicides]
  uses:
    - {crop_code: sugarcane, weed_kind: broadleaf, method: post_emergence, days_after_sowing: [45, 60], active_g: 2000, amount: 2500, water_litres: 600}
