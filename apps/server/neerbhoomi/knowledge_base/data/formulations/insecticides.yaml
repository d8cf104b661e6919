# Registered uses, the preferred product first: less toxic, then more widely stocked.
# Of a registered range, the lowest amount and the lowest water volume are taken,
# unless a state university recommends a higher amount within it.
- ingredient: chlorantraniliprole
  name: 18.5% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: bitter_gourd, problem_codes: [gourd_caterpillar], active_g: 20, amount: 100, water_litres: 500, page: 12}
    - {crop_code: black_gram, problem_codes: [spotted_pod_borer, gram_pod_borer], active_g: 20, amount: 100, water_litres: 500, page: 12}
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer], active_g: 40, amount: 200, water_litres: 500, page: 12}
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 10, amount: 50, water_litres: 500, page: 12}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 25, amount: 125, water_litres: 500, page: 12}
    - {crop_code: chilli, problem_codes: [tobacco_caterpillar, fruit_borer], active_g: 30, amount: 150, water_litres: 500, page: 12}
    - {crop_code: cotton, problem_codes: [tobacco_caterpillar, cotton_american_bollworm], active_g: 30, amount: 150, water_litres: 500, page: 12}
    - {crop_code: green_gram, problem_codes: [tobacco_caterpillar, spotted_pod_borer, gram_pod_borer], active_g: 25, amount: 125, water_litres: 400, page: 12}
    - {crop_code: groundnut, problem_codes: [tobacco_caterpillar], active_g: 30, amount: 150, water_litres: 500, page: 12}
    - {crop_code: maize, problem_codes: [pink_stem_borer, fall_armyworm, maize_stem_borer], active_g: 40, amount: 200, water_litres: 500, page: 12}
    - {crop_code: okra, problem_codes: [okra_shoot_borer], active_g: 25, amount: 125, water_litres: 500, page: 12}
    - {crop_code: pigeon_pea, problem_codes: [gram_pod_borer, pigeon_pea_pod_fly], active_g: 30, amount: 150, water_litres: 500, page: 12}
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_leaf_folder], active_g: 30, amount: 150, water_litres: 500, page: 12}
    - {crop_code: soybean, problem_codes: [tobacco_caterpillar, soybean_girdle_beetle, stem_fly, semilooper], active_g: 30, amount: 150, water_litres: 500, page: 12}
    - {crop_code: sugarcane, problem_codes: [termite], active_g: 100, amount: 500, water_litres: 1000, method: drench, page: 12}
    - {crop_code: sugarcane, problem_codes: [sugarcane_early_shoot_borer], active_g: 75, amount: 375, water_litres: 1000, page: 12}
    - {crop_code: sugarcane, problem_codes: [sugarcane_top_borer], active_g: 75, amount: 375, water_litres: 1000, method: drench, page: 12}
    - {crop_code: tomato, problem_codes: [fruit_borer], active_g: 30, amount: 150, water_litres: 500, page: 12}
- ingredient: emamectin
  name: 5% SG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer], active_g: 10, amount: 200, water_litres: 500, page: 25}
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 7.5, amount: 150, water_litres: 500, page: 25}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 11, amount: 220, water_litres: 500, page: 25}
    - {crop_code: chilli, problem_codes: [fruit_borer, chilli_thrips], active_g: 10, amount: 200, water_litres: 500, page: 25}
    - {crop_code: cotton, problem_codes: [cotton_american_bollworm, cotton_pink_bollworm], active_g: 9.5, amount: 190, water_litres: 500, page: 25}
    - {crop_code: grapes, problem_codes: [thrips], active_g: 11, amount: 220, water_litres: 500, page: 25}
    - {crop_code: okra, problem_codes: [okra_shoot_borer], active_g: 6.75, amount: 135, water_litres: 500, page: 25}
    - {crop_code: pigeon_pea, problem_codes: [gram_pod_borer], active_g: 11, amount: 220, water_litres: 500, page: 25}
    - {crop_code: tea, problem_codes: [semilooper], active_g: 10, amount: 200, water_litres: 500, page: 25}
- ingredient: pymetrozine
  name: 50% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: mango, problem_codes: [mango_hopper], active_g: 150, amount: 300, water_litres: 1000, page: 44}
    - {crop_code: rice, problem_codes: [rice_planthopper], active_g: 150, amount: 300, water_litres: 500, page: 43}
- ingredient: flonicamid
  name: 50% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [aphid, whitefly, jassid, mosaic_virus], active_g: 100, amount: 200, water_litres: 500, page: 31}
    - {crop_code: chilli, problem_codes: [aphid, whitefly, jassid, mosaic_virus, leaf_curl_virus], active_g: 100, amount: 200, water_litres: 500, page: 31}
    - {crop_code: cotton, problem_codes: [aphid, cotton_whitefly, cotton_jassid, cotton_thrips, cotton_leaf_curl], active_g: 75, amount: 150, water_litres: 500, page: 31}
    - {crop_code: mango, problem_codes: [mango_hopper], active_g: 200, amount: 400, water_litres: 1000, page: 31}
    - {crop_code: okra, problem_codes: [aphid, whitefly, jassid, leaf_curl_virus, okra_yellow_vein_mosaic], active_g: 100, amount: 200, water_litres: 500, page: 31}
    - {crop_code: potato, problem_codes: [aphid, whitefly, jassid, mosaic_virus, leaf_curl_virus], active_g: 100, amount: 200, water_litres: 500, page: 31}
    - {crop_code: rice, problem_codes: [rice_planthopper, rice_tungro, rice_green_leafhopper], active_g: 75, amount: 150, water_litres: 500, page: 31}
    - {crop_code: soybean, problem_codes: [aphid, whitefly, jassid, yellow_mosaic], active_g: 100, amount: 200, water_litres: 500, page: 31}
    - {crop_code: tomato, problem_codes: [aphid, whitefly, jassid, leaf_curl_virus], active_g: 100, amount: 200, water_litres: 500, page: 31}
- ingredient: thiamethoxam
  name: 25% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [whitefly], active_g: 50, amount: 200, water_litres: 500, page: 52}
    - {crop_code: citrus, problem_codes: [citrus_psylla], active_g: 25, amount: 100, water_litres: 1000, page: 53}
    - {crop_code: cotton, problem_codes: [aphid, cotton_jassid, cotton_thrips], active_g: 25, amount: 100, water_litres: 500, page: 52}
    - {crop_code: cotton, problem_codes: [cotton_whitefly, cotton_leaf_curl], active_g: 50, amount: 200, water_litres: 500, page: 52}
    - {crop_code: cumin, problem_codes: [aphid], active_g: 25, amount: 100, water_litres: 500, page: 53}
    - {crop_code: grapes, problem_codes: [thrips, mealybug, grape_flea_beetle], active_g: 25, amount: 100, water_litres: 1000, page: 53}
    - {crop_code: mango, problem_codes: [mango_hopper], active_g: 25, amount: 100, water_litres: 1000, page: 52}
    - {crop_code: mustard, problem_codes: [mustard_aphid], active_g: 25, amount: 100, water_litres: 500, page: 52}
    - {crop_code: okra, problem_codes: [aphid, whitefly, jassid, leaf_curl_virus, okra_yellow_vein_mosaic], active_g: 25, amount: 100, water_litres: 500, page: 52}
    - {crop_code: potato, problem_codes: [aphid, mosaic_virus], active_g: 25, amount: 100, water_litres: 500, page: 53}
    - {crop_code: rice, problem_codes: [rice_planthopper, rice_tungro, rice_green_leafhopper, rice_gall_midge, rice_thrips], active_g: 25, amount: 100, water_litres: 500, page: 52}
    - {crop_code: tea, problem_codes: [tea_mosquito_bug], active_g: 25, amount: 100, water_litres: 400, page: 53}
    - {crop_code: tomato, problem_codes: [whitefly, leaf_curl_virus], active_g: 50, amount: 200, water_litres: 500, page: 52}
    - {crop_code: wheat, problem_codes: [wheat_aphid], active_g: 12.5, amount: 50, water_litres: 500, page: 52}
- ingredient: spiromesifen
  name: 22.9% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [red_spider_mite], active_g: 72, amount: 300, water_litres: 1000, page: 48}
    - {crop_code: brinjal, problem_codes: [red_spider_mite], active_g: 96, amount: 400, water_litres: 500, page: 48}
    - {crop_code: chilli, problem_codes: [chilli_mite], active_g: 96, amount: 400, water_litres: 500, page: 48}
    - {crop_code: cotton, problem_codes: [cotton_whitefly, cotton_leaf_curl, red_spider_mite], active_g: 144, amount: 600, water_litres: 500, page: 48}
    - {crop_code: okra, problem_codes: [red_spider_mite], active_g: 96, amount: 400, water_litres: 500, page: 48}
    - {crop_code: tea, problem_codes: [red_spider_mite], active_g: 96, amount: 400, water_litres: 400, page: 48}
    - {crop_code: tomato, problem_codes: [whitefly, leaf_curl_virus, red_spider_mite], active_g: 150, amount: 625, water_litres: 500, page: 48}
- ingredient: spinetoram
  name: 11.7% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer], active_g: 45, amount: 375, water_litres: 500, page: 47}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 45, amount: 375, water_litres: 500, page: 47}
    - {crop_code: chilli, problem_codes: [tobacco_caterpillar, fruit_borer, chilli_thrips], active_g: 56, amount: 470, water_litres: 400, page: 47}
    - {crop_code: cotton, problem_codes: [cotton_thrips], active_g: 50, amount: 420, water_litres: 500, page: 46}
    - {crop_code: cotton, problem_codes: [tobacco_caterpillar], active_g: 50, amount: 420, water_litres: 500, page: 46}
    - {crop_code: cotton, problem_codes: [cotton_pink_bollworm], active_g: 54, amount: 450, water_litres: 500, page: 46}
    - {crop_code: grapes, problem_codes: [thrips], active_g: 36, amount: 300, water_litres: 500, page: 47}
    - {crop_code: maize, problem_codes: [fall_armyworm], active_g: 30, amount: 250, water_litres: 500, page: 47}
    - {crop_code: mango, problem_codes: [thrips], active_g: 5, amount: 40, water_litres: 100, is_dilution: true, page: 47}
    - {crop_code: okra, problem_codes: [okra_shoot_borer], active_g: 45, amount: 375, water_litres: 500, page: 47}
    - {crop_code: pigeon_pea, problem_codes: [gram_pod_borer, spotted_pod_borer], active_g: 45, amount: 375, water_litres: 500, page: 47}
    - {crop_code: rice, problem_codes: [rice_stem_borer], active_g: 42, amount: 350, water_litres: 500, page: 47}
    - {crop_code: rice, problem_codes: [rice_leaf_folder], active_g: 30, amount: 250, water_litres: 500, page: 47}
    - {crop_code: soybean, problem_codes: [tobacco_caterpillar], active_g: 54, amount: 450, water_litres: 500, page: 47}
    - {crop_code: tomato, problem_codes: [fruit_borer, tobacco_caterpillar, leaf_miner, tomato_pinworm], active_g: 45, amount: 375, water_litres: 500, page: 47}
- ingredient: spinosad
  name: 45% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer], active_g: 73, amount: 162, water_litres: 500, page: 48}
    - {crop_code: chilli, problem_codes: [fruit_borer, chilli_thrips], active_g: 73, amount: 160, water_litres: 500, page: 47}
    - {crop_code: cotton, problem_codes: [cotton_american_bollworm], active_g: 75, amount: 165, water_litres: 500, page: 47}
    - {crop_code: pigeon_pea, problem_codes: [gram_pod_borer], active_g: 56, amount: 125, water_litres: 800, page: 47}
- ingredient: flubendiamide
  name: 39.35% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer], active_g: 72, amount: 150, water_litres: 500, page: 32}
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 18.24, amount: 37.5, water_litres: 375, page: 32}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 48, amount: 100, water_litres: 500, page: 32}
    - {crop_code: chilli, problem_codes: [fruit_borer], active_g: 48, amount: 100, water_litres: 500, page: 32}
    - {crop_code: cotton, problem_codes: [cotton_american_bollworm], active_g: 48, amount: 100, water_litres: 375, page: 32}
    - {crop_code: okra, problem_codes: [okra_shoot_borer], active_g: 48, amount: 100, water_litres: 500, page: 32}
    - {crop_code: pigeon_pea, problem_codes: [gram_pod_borer], active_g: 48, amount: 100, water_litres: 500, page: 32}
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_leaf_folder], active_g: 24, amount: 50, water_litres: 375, page: 32}
    - {crop_code: soybean, problem_codes: [tobacco_caterpillar, semilooper], active_g: 72, amount: 150, water_litres: 500, page: 33}
    - {crop_code: tomato, problem_codes: [fruit_borer], active_g: 48, amount: 100, water_litres: 375, page: 32}
- ingredient: flubendiamide
  name: 20% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: black_gram, problem_codes: [spotted_pod_borer, tobacco_caterpillar], active_g: 60, amount: 300, water_litres: 500, page: 32}
    - {crop_code: groundnut, problem_codes: [tobacco_caterpillar], active_g: 60, amount: 300, water_litres: 500, page: 32}
    - {crop_code: maize, problem_codes: [fall_armyworm], active_g: 50, amount: 250, water_litres: 500, page: 32}
    - {crop_code: sugarcane, problem_codes: [sugarcane_early_shoot_borer], active_g: 75, amount: 375, water_litres: 500, page: 32}
- ingredient: buprofezin
  name: 25% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chilli, problem_codes: [chilli_mite], active_g: 75, amount: 300, water_litres: 500, page: 10}
    - {crop_code: cotton, problem_codes: [aphid, cotton_whitefly, cotton_jassid, cotton_thrips, cotton_leaf_curl], active_g: 250, amount: 1000, water_litres: 500, page: 10}
    - {crop_code: grapes, problem_codes: [mealybug], active_g: 250, amount: 1000, water_litres: 500, page: 10}
    - {crop_code: mango, problem_codes: [mango_hopper], active_g: 25, amount: 100, water_litres: 100, is_dilution: true, page: 10}
    - {crop_code: rice, problem_codes: [rice_planthopper, rice_tungro, rice_green_leafhopper], active_g: 200, amount: 800, water_litres: 400, page: 10}
- ingredient: pyriproxyfen
  name: 10% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [whitefly, jassid], active_g: 50, amount: 500, water_litres: 300, page: 44}
    - {crop_code: chilli, problem_codes: [aphid, whitefly, mosaic_virus, leaf_curl_virus], active_g: 50, amount: 500, water_litres: 300, page: 44}
    - {crop_code: cotton, problem_codes: [cotton_whitefly], active_g: 100, amount: 1000, water_litres: 500, page: 44}
    - {crop_code: okra, problem_codes: [whitefly, jassid, leaf_curl_virus, okra_yellow_vein_mosaic], active_g: 50, amount: 500, water_litres: 300, page: 44}
- ingredient: dinotefuran
  name: 20% SG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [aphid, cotton_jassid, cotton_whitefly, cotton_thrips], active_g: 25, amount: 125, water_litres: 500, page: 25}
    - {crop_code: rice, problem_codes: [rice_planthopper], active_g: 30, amount: 150, water_litres: 500, page: 25}
- ingredient: diafenthiuron
  name: 50% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [whitefly], active_g: 300, amount: 600, water_litres: 500, page: 23}
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 300, amount: 600, water_litres: 500, page: 23}
    - {crop_code: cardamom, problem_codes: [thrips, capsule_borer], active_g: 400, amount: 800, water_litres: 1000, page: 24}
    - {crop_code: chilli, problem_codes: [chilli_mite], active_g: 300, amount: 600, water_litres: 500, page: 23}
    - {crop_code: citrus, problem_codes: [red_spider_mite], active_g: 100, amount: 200, water_litres: 100, is_dilution: true, page: 24}
    - {crop_code: cotton, problem_codes: [aphid, cotton_whitefly, cotton_jassid, cotton_thrips], active_g: 300, amount: 600, water_litres: 500, page: 23}
    - {crop_code: okra, problem_codes: [whitefly, jassid, leaf_curl_virus, okra_yellow_vein_mosaic, red_spider_mite], active_g: 300, amount: 600, water_litres: 500, page: 24}
    - {crop_code: tomato, problem_codes: [whitefly, leaf_curl_virus, red_spider_mite], active_g: 300, amount: 600, water_litres: 500, page: 24}
    - {crop_code: watermelon, problem_codes: [whitefly, red_spider_mite], active_g: 300, amount: 600, water_litres: 500, page: 24}
- ingredient: imidacloprid
  name: 17.8% SL
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chilli, problem_codes: [chilli_thrips, aphid, jassid, mosaic_virus], active_g: 25, amount: 125, water_litres: 500, page: 36}
    - {crop_code: cotton, problem_codes: [aphid, cotton_whitefly, cotton_jassid, cotton_thrips], active_g: 20, amount: 100, water_litres: 500, page: 36}
    - {crop_code: grapes, problem_codes: [grape_flea_beetle], active_g: 60, amount: 300, water_litres: 1000, page: 36}
    - {crop_code: groundnut, problem_codes: [aphid, jassid], active_g: 20, amount: 100, water_litres: 500, page: 36}
    - {crop_code: mango, problem_codes: [mango_hopper], active_g: 4, amount: 20, water_litres: 100, is_dilution: true, page: 36}
    - {crop_code: okra, problem_codes: [aphid, thrips, jassid], active_g: 20, amount: 100, water_litres: 500, page: 36}
    - {crop_code: rice, problem_codes: [rice_tungro, rice_green_leafhopper, rice_planthopper], active_g: 20, amount: 100, water_litres: 500, page: 36}
    - {crop_code: sugarcane, problem_codes: [termite], active_g: 70, amount: 350, water_litres: 1875, method: drench, page: 36}
    - {crop_code: sunflower, problem_codes: [whitefly, jassid, thrips], active_g: 20, amount: 100, water_litres: 500, page: 36}
    - {crop_code: tea, problem_codes: [tea_mosquito_bug], active_g: 24, amount: 120, water_litres: 400, page: 36}
    - {crop_code: tomato, problem_codes: [whitefly, leaf_curl_virus], active_g: 30, amount: 150, water_litres: 500, page: 36}
- ingredient: acetamiprid
  name: 20% SP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cabbage, problem_codes: [aphid], active_g: 15, amount: 75, water_litres: 500, page: 3}
    - {crop_code: chilli, problem_codes: [chilli_thrips], active_g: 10, amount: 50, water_litres: 500, page: 3}
    - {crop_code: cotton, problem_codes: [aphid, cotton_jassid], active_g: 10, amount: 50, water_litres: 500, page: 3}
    - {crop_code: cotton, problem_codes: [cotton_whitefly], active_g: 20, amount: 100, water_litres: 500, page: 3}
    - {crop_code: okra, problem_codes: [aphid], active_g: 15, amount: 75, water_litres: 500, page: 3}
    - {crop_code: rice, problem_codes: [rice_planthopper], active_g: 10, amount: 50, water_litres: 500, page: 3}
    - {crop_code: tea, problem_codes: [tea_mosquito_bug], active_g: 24, amount: 120, water_litres: 400, page: 3}
- ingredient: cyantraniliprole
  name: 10.26% OD
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: bitter_gourd, problem_codes: [gourd_caterpillar, aphid, whitefly, thrips, leaf_miner, mosaic_virus], active_g: 90, amount: 900, water_litres: 500, page: 19}
    - {crop_code: brinjal, problem_codes: [aphid, mosaic_virus, thrips], active_g: 90, amount: 900, water_litres: 500, page: 19}
    - {crop_code: cabbage, problem_codes: [aphid, tobacco_caterpillar], active_g: 60, amount: 600, water_litres: 500, page: 18}
    - {crop_code: capsicum, problem_codes: [thrips, tobacco_caterpillar, fruit_borer], active_g: 60, amount: 600, water_litres: 500, page: 19}
    - {crop_code: chilli, problem_codes: [tobacco_caterpillar], active_g: 60, amount: 600, water_litres: 500, page: 18}
    - {crop_code: citrus, problem_codes: [citrus_psylla, thrips], active_g: 60, amount: 600, water_litres: 500, page: 19}
    - {crop_code: cotton, problem_codes: [tobacco_caterpillar], active_g: 90, amount: 900, water_litres: 500, page: 19}
    - {crop_code: grapes, problem_codes: [thrips, grape_flea_beetle], active_g: 70, amount: 700, water_litres: 1000, page: 18}
    - {crop_code: okra, problem_codes: [tobacco_caterpillar], active_g: 90, amount: 900, water_litres: 500, page: 19}
    - {crop_code: pomegranate, problem_codes: [thrips, pomegranate_fruit_borer], active_g: 75, amount: 750, water_litres: 1000, page: 18}
    - {crop_code: pomegranate, problem_codes: [aphid, whitefly], active_g: 90, amount: 900, water_litres: 1000, page: 18}
    - {crop_code: potato, problem_codes: [aphid, mosaic_virus, thrips], active_g: 60, amount: 600, water_litres: 500, page: 19}
    - {crop_code: ridge_gourd, problem_codes: [aphid, whitefly, thrips, leaf_miner, mosaic_virus, gourd_caterpillar], active_g: 90, amount: 900, water_litres: 500, page: 19}
    - {crop_code: tomato, problem_codes: [fruit_borer, aphid, leaf_miner, thrips], active_g: 90, amount: 900, water_litres: 500, page: 18}
    - {crop_code: watermelon, problem_codes: [whitefly, aphid, thrips, leaf_miner, mosaic_virus], active_g: 90, amount: 900, water_litres: 500, page: 19}
- ingredient: imidacloprid
  name: 70% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cucumber, problem_codes: [aphid, jassid, mosaic_virus], active_g: 24.5, amount: 35, water_litres: 500, page: 35}
    - {crop_code: potato, problem_codes: [aphid, whitefly, mosaic_virus, leaf_curl_virus], active_g: 63, amount: 90, water_litres: 500, page: 35}
    - {crop_code: tomato, problem_codes: [thrips], active_g: 35, amount: 50, water_litres: 500, page: 35}
- ingredient: emamectin
  name: 1.9% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_leaf_folder, rice_hispa], active_g: 8.08, amount: 425, water_litres: 500, page: 26}
    - {crop_code: soybean, problem_codes: [tobacco_caterpillar, soybean_girdle_beetle, semilooper, gram_pod_borer], active_g: 8.08, amount: 425, water_litres: 500, page: 26}
- ingredient: indoxacarb
  name: 14.5% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 30, amount: 200, water_litres: 400, page: 37}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 60, amount: 400, water_litres: 500, page: 37}
    - {crop_code: chilli, problem_codes: [fruit_borer], active_g: 50, amount: 333, water_litres: 300, page: 37}
    - {crop_code: cotton, problem_codes: [cotton_american_bollworm], active_g: 75, amount: 500, water_litres: 600, page: 37}
    - {crop_code: pigeon_pea, problem_codes: [spotted_pod_borer, gram_pod_borer], active_g: 50, amount: 333, water_litres: 500, page: 37}
    - {crop_code: rice, problem_codes: [rice_stem_borer], active_g: 30, amount: 200, water_litres: 500, page: 37}
    - {crop_code: soybean, problem_codes: [tobacco_caterpillar], active_g: 50, amount: 333, water_litres: 500, page: 37}
    - {crop_code: tomato, problem_codes: [fruit_borer], active_g: 60, amount: 400, water_litres: 300, page: 37}
- ingredient: propargite
  name: 57% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [red_spider_mite], active_g: 28.5, amount: 50, water_litres: 100, is_dilution: true, page: 43}
    - {crop_code: brinjal, problem_codes: [red_spider_mite], active_g: 570, amount: 1000, water_litres: 400, page: 43}
    - {crop_code: chilli, problem_codes: [chilli_mite], active_g: 850, amount: 1500, water_litres: 500, page: 43}
    - {crop_code: tea, problem_codes: [red_spider_mite], active_g: 430, amount: 750, water_litres: 400, page: 43}
- ingredient: clothianidin
  name: 50% WDG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: groundnut, problem_codes: [white_grub], active_g: 125, amount: 250, water_litres: 1000, method: drench, page: 17}
    - {crop_code: sugarcane, problem_codes: [termite], active_g: 125, amount: 250, water_litres: 1000, method: drench, page: 17}
    - {crop_code: tea, problem_codes: [tea_mosquito_bug], active_g: 60, amount: 120, water_litres: 500, page: 17}
- ingredient: fipronil
  name: 5% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 40, amount: 800, water_litres: 500, page: 29}
    - {crop_code: chilli, problem_codes: [aphid, mosaic_virus, chilli_thrips, fruit_borer], active_g: 40, amount: 800, water_litres: 500, page: 29}
    - {crop_code: cotton, problem_codes: [cotton_pink_bollworm], active_g: 100, amount: 2000, water_litres: 500, page: 30}
    - {crop_code: cotton, problem_codes: [aphid, cotton_jassid, cotton_thrips], active_g: 75, amount: 1500, water_litres: 500, page: 30}
    - {crop_code: rice, problem_codes: [rice_gall_midge, rice_stem_borer, rice_planthopper, rice_whorl_maggot], active_g: 50, amount: 1000, water_litres: 500, page: 29}
    - {crop_code: sugarcane, problem_codes: [sugarcane_early_shoot_borer, sugarcane_root_borer], active_g: 75, amount: 1500, water_litres: 500, page: 30}
- ingredient: fipronil
  name: 80% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: onion, problem_codes: [onion_thrips], active_g: 60, amount: 75, water_litres: 500, page: 30}
- ingredient: lambda_cyhalothrin
  name: 5% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer], active_g: 15, amount: 300, water_litres: 400, page: 39}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 25, amount: 500, water_litres: 300, page: 39}
    - {crop_code: chilli, problem_codes: [fruit_borer], active_g: 15, amount: 300, water_litres: 400, page: 39}
    - {crop_code: cotton, problem_codes: [cotton_american_bollworm], active_g: 15, amount: 300, water_litres: 400, page: 38}
    - {crop_code: groundnut, problem_codes: [jassid, thrips, groundnut_leaf_miner], active_g: 10, amount: 200, water_litres: 400, page: 39}
    - {crop_code: okra, problem_codes: [okra_shoot_borer], active_g: 15, amount: 300, water_litres: 300, page: 39}
    - {crop_code: onion, problem_codes: [onion_thrips], active_g: 15, amount: 300, water_litres: 300, page: 39}
    - {crop_code: pigeon_pea, problem_codes: [pigeon_pea_pod_fly, gram_pod_borer], active_g: 20, amount: 400, water_litres: 400, page: 39}
    - {crop_code: rice, problem_codes: [rice_gall_midge, rice_thrips, rice_stem_borer, rice_leaf_folder], active_g: 12.5, amount: 250, water_litres: 400, page: 38}
    - {crop_code: tomato, problem_codes: [fruit_borer], active_g: 15, amount: 300, water_litres: 400, page: 39}
- ingredient: lambda_cyhalothrin
  name: 4.9% CS
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [cotton_pink_bollworm], active_g: 25, amount: 500, water_litres: 500, page: 38}
    - {crop_code: grapes, problem_codes: [grape_flea_beetle], active_g: 12.5, amount: 250, water_litres: 500, page: 38}
    - {crop_code: pomegranate, problem_codes: [thrips, pomegranate_fruit_borer], active_g: 2, amount: 40, water_litres: 100, is_dilution: true, page: 38}
    - {crop_code: soybean, problem_codes: [stem_fly, semilooper], active_g: 15, amount: 300, water_litres: 500, page: 38}
- ingredient: triflumezopyrim
  name: 10% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_planthopper], active_g: 25, amount: 236, water_litres: 500, page: 53}
- ingredient: spinosad
  name: 2.5% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cauliflower, problem_codes: [diamondback_moth], active_g: 15, amount: 600, water_litres: 500, page: 48}
- ingredient: novaluron
  name: 10% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cabbage, problem_codes: [diamondback_moth], active_g: 75, amount: 750, water_litres: 500, page: 41}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 75, amount: 750, water_litres: 500, page: 41}
- ingredient: diafenthiuron
  name: 47.8% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: potato, problem_codes: [red_spider_mite], active_g: 250, amount: 500, water_litres: 500, page: 23}
    - {crop_code: soybean, problem_codes: [red_spider_mite], active_g: 250, amount: 500, water_litres: 500, page: 23}
- ingredient: abamectin
  name: 1.9% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [red_spider_mite], active_g: 0.95, amount: 50, water_litres: 100, is_dilution: true, page: 2}
    - {crop_code: grapes, problem_codes: [red_spider_mite], active_g: 1.4, amount: 75, water_litres: 100, is_dilution: true, page: 2}
    - {crop_code: rose, problem_codes: [red_spider_mite], active_g: 0.48, amount: 25, water_litres: 100, is_dilution: true, page: 2}
    - {crop_code: tomato, problem_codes: [red_spider_mite, leaf_miner], active_g: 8.6, amount: 450, water_litres: 500, page: 2}
- ingredient: thiacloprid
  name: 21.7% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [thrips], active_g: 10, amount: 40, water_litres: 100, is_dilution: true, page: 50}
    - {crop_code: soybean, problem_codes: [soybean_girdle_beetle], active_g: 180, amount: 750, water_litres: 500, page: 50}
- ingredient: thiamethoxam
  name: 75% SG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: groundnut, problem_codes: [termite], active_g: 94, amount: 125, water_litres: 1000, method: drench, page: 52}
    - {crop_code: sugarcane, problem_codes: [termite], active_g: 120, amount: 160, water_litres: 1000, method: drench, page: 52}
- ingredient: fipronil_imidacloprid
  name: 40% + 40% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chilli, problem_codes: [chilli_thrips], active_g: 60, amount: 75, water_litres: 500, page: 75}
    - {crop_code: groundnut, problem_codes: [white_grub], active_g: 200, amount: 250, water_litres: 1000, method: drench, page: 75}
    - {crop_code: sugarcane, problem_codes: [white_grub], active_g: 350, amount: 437.5, water_litres: 1000, method: drench, page: 75}
- ingredient: thiamethoxam_lambda_cyhalothrin
  name: 12.6% + 9.5% ZC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chilli, problem_codes: [chilli_thrips, fruit_borer], active_g: 33, amount: 150, water_litres: 500, page: 86}
    - {crop_code: citrus, problem_codes: [leaf_miner, citrus_psylla, thrips], active_g: 33.15, amount: 150, water_litres: 500, page: 87}
    - {crop_code: cotton, problem_codes: [cotton_jassid, cotton_thrips, cotton_american_bollworm], active_g: 44, amount: 200, water_litres: 500, page: 86}
    - {crop_code: maize, problem_codes: [aphid, shoot_fly, maize_stem_borer], active_g: 27.5, amount: 125, water_litres: 500, page: 86}
    - {crop_code: soybean, problem_codes: [stem_fly, semilooper, soybean_girdle_beetle], active_g: 27.5, amount: 125, water_litres: 500, page: 86}
    - {crop_code: tomato, problem_codes: [thrips, fruit_borer], active_g: 27.5, amount: 125, water_litres: 500, page: 87}
- ingredient: imidacloprid_lambda_cyhalothrin
  name: 6% + 4% SL
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_earhead_bug, rice_hispa], active_g: 30, amount: 300, water_litres: 500, page: 77}
- ingredient: emamectin_thiamethoxam
  name: 3% + 12% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: green_gram, problem_codes: [jassid], active_g: 30, amount: 200, water_litres: 500, page: 71}
- ingredient: fipronil_flonicamid
  name: 15% + 15% WDG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [mealybug], active_g: 120, amount: 400, water_litres: 500, page: 76}
- ingredient: cartap
  name: 50% SP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_leaf_folder], active_g: 500, amount: 1000, water_litres: 500, page: 12}
- ingredient: cypermethrin
  name: 10% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: sunflower, problem_codes: [hairy_caterpillar], active_g: 60, amount: 650, water_litres: 500, page: 21}
    - {crop_code: wheat, problem_codes: [shoot_fly], active_g: 50, amount: 550, water_litres: 500, page: 21}
- ingredient: cypermethrin
  name: 25% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: brinjal, problem_codes: [brinjal_shoot_borer, hadda_beetle], active_g: 37, amount: 150, water_litres: 500, page: 21}
    - {crop_code: okra, problem_codes: [okra_shoot_borer], active_g: 37, amount: 150, water_litres: 500, page: 21}
- ingredient: acephate
  name: 75% SP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [cotton_jassid], active_g: 292, amount: 390, water_litres: 500, page: 2}
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_leaf_folder, rice_planthopper], active_g: 500, amount: 666, water_litres: 300, page: 2}
    - {crop_code: safflower, problem_codes: [aphid], active_g: 584, amount: 780, water_litres: 500, page: 2}
- ingredient: profenofos
  name: 50% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [cotton_pink_bollworm, cotton_american_bollworm], active_g: 750, amount: 1500, water_litres: 500, page: 43}
    - {crop_code: cotton, problem_codes: [cotton_thrips], active_g: 500, amount: 1000, water_litres: 500, page: 43}
    - {crop_code: soybean, problem_codes: [semilooper, soybean_girdle_beetle], active_g: 500, amount: 1000, water_litres: 500, page: 43}
- ingredient: profenofos_cypermethrin
  name: 40% + 4% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [cotton_pink_bollworm, cotton_american_bollworm], active_g: 440, amount: 1000, water_litres: 500, page: 81}
- ingredient: quinalphos
  name: 25% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [woolly_aphid], active_g: 50, amount: 200, water_litres: 100, is_dilution: true, page: 46}
    - {crop_code: black_gram, problem_codes: [hairy_caterpillar], active_g: 375, amount: 1500, water_litres: 500, page: 45}
    - {crop_code: chickpea, problem_codes: [gram_pod_borer], active_g: 250, amount: 1000, water_litres: 500, page: 45}
    - {crop_code: citrus, problem_codes: [scale_insect], active_g: 70, amount: 280, water_litres: 100, is_dilution: true, page: 46}
    - {crop_code: citrus, problem_codes: [citrus_butterfly], active_g: 25, amount: 100, water_litres: 100, is_dilution: true, page: 46}
    - {crop_code: groundnut, problem_codes: [groundnut_leaf_miner], active_g: 250, amount: 1000, water_litres: 500, page: 45}
    - {crop_code: mustard, problem_codes: [mustard_sawfly], active_g: 300, amount: 1200, water_litres: 500, page: 45}
    - {crop_code: pigeon_pea, problem_codes: [gram_pod_borer, pigeon_pea_pod_fly], active_g: 350, amount: 1400, water_litres: 500, page: 45}
    - {crop_code: pomegranate, problem_codes: [scale_insect], active_g: 80, amount: 320, water_litres: 100, is_dilution: true, page: 46}
    - {crop_code: rice, problem_codes: [rice_hispa], active_g: 500, amount: 2000, water_litres: 500, page: 45}
    - {crop_code: rice, problem_codes: [rice_leaf_folder], active_g: 250, amount: 1000, water_litres: 500, page: 45}
    - {crop_code: sesame, problem_codes: [capsule_borer, jassid], active_g: 500, amount: 2000, water_litres: 500, page: 45}
    - {crop_code: soybean, problem_codes: [ash_weevil], active_g: 250, amount: 1000, water_litres: 500, page: 45}
    - {crop_code: wheat, problem_codes: [armyworm, cereal_mite], active_g: 400, amount: 1600, water_litres: 500, page: 45}
- ingredient: dimethoate
  name: 30% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: castor, problem_codes: [jassid, red_spider_mite], active_g: 250, amount: 825, water_litres: 500, page: 24}
    - {crop_code: maize, problem_codes: [shoot_fly], active_g: 350, amount: 1155, water_litres: 500, page: 24}
    - {crop_code: mustard, problem_codes: [leaf_miner, mustard_aphid, mustard_sawfly], active_g: 200, amount: 660, water_litres: 500, page: 24}
    - {crop_code: rose, problem_codes: [scale_insect], active_g: 750, amount: 2475, water_litres: 1000, page: 24}
    - {crop_code: rose, problem_codes: [thrips], active_g: 400, amount: 1320, water_litres: 500, page: 24}
    - {crop_code: safflower, problem_codes: [aphid], active_g: 200, amount: 660, water_litres: 500, page: 24}
- ingredient: chlorpyrifos
  name: 20% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chickpea, problem_codes: [cutworm], active_g: 500, amount: 2500, water_litres: 1000, page: 16}
    - {crop_code: groundnut, problem_codes: [white_grub], active_g: 225, amount: 1125, water_litres: 500, method: drench, page: 16}
    - {crop_code: mustard, problem_codes: [mustard_aphid], active_g: 100, amount: 500, water_litres: 500, page: 16}
    - {crop_code: rice, problem_codes: [rice_hispa, rice_gall_midge, rice_stem_borer, rice_whorl_maggot], active_g: 250, amount: 1250, water_litres: 500, page: 16}
    - {crop_code: rice, problem_codes: [rice_leaf_folder], active_g: 375, amount: 1875, water_litres: 500, page: 16}
    - {crop_code: sugarcane, problem_codes: [sugarcane_black_bug], active_g: 150, amount: 750, water_litres: 500, page: 16}
    - {crop_code: sugarcane, problem_codes: [sugarcane_early_shoot_borer, sugarcane_internode_borer], active_g: 250, amount: 1250, water_litres: 500, page: 16}
    - {crop_code: sugarcane, problem_codes: [sugarcane_pyrilla], active_g: 300, amount: 1500, water_litres: 500, page: 16}
