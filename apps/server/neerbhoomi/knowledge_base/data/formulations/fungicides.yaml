# Registered uses, the preferred product first: less toxic, then more widely stocked.
# Of a registered range, the lowest amount and the lowest water volume are taken,
# unless a state university recommends a higher amount within it.
- ingredient: propiconazole
  name: 25% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [cotton_leaf_spot], active_g: 125, amount: 500, water_litres: 500, page: 25}
    - {crop_code: groundnut, problem_codes: [groundnut_tikka], active_g: 125, amount: 500, water_litres: 750, page: 25}
    - {crop_code: groundnut, problem_codes: [groundnut_rust], active_g: 125, amount: 500, water_litres: 750, page: 25}
    - {crop_code: rice, problem_codes: [rice_sheath_blight], active_g: 125, amount: 500, water_litres: 750, page: 25}
    - {crop_code: soybean, problem_codes: [pulse_rust], active_g: 125, amount: 500, water_litres: 500, page: 25}
    - {crop_code: tea, problem_codes: [tea_blister_blight], active_g: 31.25, amount: 125, water_litres: 175, page: 25}
    - {crop_code: wheat, problem_codes: [wheat_karnal_bunt], active_g: 125, amount: 500, water_litres: 750, page: 24}
    - {crop_code: wheat, problem_codes: [wheat_brown_rust], active_g: 125, amount: 500, water_litres: 750, page: 24}
    - {crop_code: wheat, problem_codes: [wheat_yellow_rust], active_g: 125, amount: 500, water_litres: 750, page: 24}
- ingredient: tricyclazole
  name: 75% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_blast], active_g: 225, amount: 300, water_litres: 500, page: 42}
- ingredient: cymoxanil_mancozeb
  name: 8% + 64% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: citrus, problem_codes: [gummosis, tree_root_rot], active_g: 180, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 60}
    - {crop_code: cucumber, problem_codes: [downy_mildew], active_g: 1080, amount: 1500, water_litres: 500, page: 60}
    - {crop_code: grapes, problem_codes: [downy_mildew], active_g: 1080, amount: 1500, water_litres: 500, page: 60}
    - {crop_code: potato, problem_codes: [late_blight], active_g: 1080, amount: 1500, water_litres: 500, page: 60}
    - {crop_code: tomato, problem_codes: [late_blight], active_g: 1080, amount: 1500, water_litres: 500, page: 60}
- ingredient: mancozeb
  name: 75% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [apple_scab], active_g: 225, amount: 300, water_litres: 100, is_dilution: true, page: 19}
    - {crop_code: banana, problem_codes: [banana_sigatoka], active_g: 1125, amount: 1500, water_litres: 750, page: 19}
    - {crop_code: cauliflower, problem_codes: [alternaria_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: cauliflower, problem_codes: [collar_rot], active_g: 225, amount: 300, water_litres: 100, is_dilution: true, method: drench, page: 18}
    - {crop_code: chilli, problem_codes: [chilli_anthracnose, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: chilli, problem_codes: [damping_off], active_g: 225, amount: 300, water_litres: 100, is_dilution: true, method: drench, page: 18}
    - {crop_code: cumin, problem_codes: [cumin_blight], active_g: 1125, amount: 1500, water_litres: 500, page: 19}
    - {crop_code: grapes, problem_codes: [fruit_anthracnose, downy_mildew], active_g: 1125, amount: 1500, water_litres: 750, page: 19}
    - {crop_code: groundnut, problem_codes: [groundnut_tikka, groundnut_rust], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: maize, problem_codes: [maize_leaf_blight, millet_downy_mildew], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: potato, problem_codes: [late_blight, early_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: rice, problem_codes: [rice_blast], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: tomato, problem_codes: [late_blight, vegetable_fruit_rot], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
    - {crop_code: wheat, problem_codes: [wheat_brown_rust, wheat_leaf_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 18}
- ingredient: metalaxyl_mancozeb
  name: 8% + 64% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: mustard, problem_codes: [mustard_white_rust, alternaria_blight], active_g: 1800, amount: 2500, water_litres: 1000, page: 75}
    - {crop_code: pearl_millet, problem_codes: [millet_downy_mildew], active_g: 1440, amount: 2000, water_litres: 500, page: 75}
    - {crop_code: potato, problem_codes: [late_blight], active_g: 1800, amount: 2500, water_litres: 1000, page: 75}
- ingredient: hexaconazole
  name: 5% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [apple_scab], active_g: 2.5, amount: 50, water_litres: 100, is_dilution: true, page: 13}
    - {crop_code: grapes, problem_codes: [powdery_mildew], active_g: 25, amount: 500, water_litres: 500, page: 14}
    - {crop_code: groundnut, problem_codes: [groundnut_tikka], active_g: 75, amount: 1500, water_litres: 500, page: 14}
    - {crop_code: mango, problem_codes: [mango_powdery_mildew], active_g: 5, amount: 100, water_litres: 100, is_dilution: true, page: 14}
    - {crop_code: rice, problem_codes: [rice_sheath_blight, rice_blast], active_g: 50, amount: 1000, water_litres: 500, page: 13}
    - {crop_code: soybean, problem_codes: [pulse_rust], active_g: 5, amount: 100, water_litres: 100, is_dilution: true, page: 14}
    - {crop_code: tea, problem_codes: [tea_blister_blight], active_g: 10, amount: 200, water_litres: 175, page: 14}
- ingredient: wettable_sulphur
  name: 80% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [powdery_mildew], active_g: 2000, amount: 2500, water_litres: 750, page: 35}
    - {crop_code: black_gram, problem_codes: [powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 35}
    - {crop_code: chilli, problem_codes: [powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 36}
    - {crop_code: citrus, problem_codes: [powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 36}
    - {crop_code: cowpea, problem_codes: [powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 35}
    - {crop_code: grapes, problem_codes: [powdery_mildew], active_g: 2000, amount: 2500, water_litres: 750, page: 35}
    - {crop_code: green_gram, problem_codes: [powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 35}
    - {crop_code: groundnut, problem_codes: [groundnut_tikka], active_g: 2000, amount: 2500, water_litres: 750, page: 35}
    - {crop_code: mango, problem_codes: [mango_powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 36}
    - {crop_code: okra, problem_codes: [powdery_mildew], active_g: 2500, amount: 3130, water_litres: 750, page: 36}
    - {crop_code: pea, problem_codes: [pulse_rust], active_g: 2500, amount: 3130, water_litres: 750, page: 36}
- ingredient: wettable_sulphur
  name: 80% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [apple_scab], active_g: 1500, amount: 1875, water_litres: 750, page: 36}
    - {crop_code: cumin, problem_codes: [powdery_mildew], active_g: 1500, amount: 1875, water_litres: 750, page: 36}
    - {crop_code: guar, problem_codes: [powdery_mildew], active_g: 1500, amount: 1875, water_litres: 750, page: 36}
    - {crop_code: pea, problem_codes: [powdery_mildew], active_g: 1500, amount: 1875, water_litres: 750, page: 36}
    - {crop_code: wheat, problem_codes: [powdery_mildew], active_g: 2000, amount: 2500, water_litres: 500, page: 36}
- ingredient: azoxystrobin_difenoconazole
  name: 18.2% + 11.4% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: banana, problem_codes: [banana_sigatoka], active_g: 296, amount: 1000, water_litres: 500, page: 48}
    - {crop_code: black_gram, problem_codes: [powdery_mildew, pulse_leaf_spot], active_g: 148, amount: 500, water_litres: 500, page: 47}
    - {crop_code: chilli, problem_codes: [chilli_anthracnose, powdery_mildew], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: coffee, problem_codes: [pulse_rust], active_g: 30, amount: 100, water_litres: 100, is_dilution: true, page: 48}
    - {crop_code: cotton, problem_codes: [cotton_leaf_spot], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: groundnut, problem_codes: [groundnut_rust], active_g: 148, amount: 500, water_litres: 500, page: 47}
    - {crop_code: maize, problem_codes: [maize_leaf_blight, millet_downy_mildew], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: onion, problem_codes: [onion_purple_blotch, downy_mildew], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: rice, problem_codes: [rice_sheath_blight, rice_blast], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: soybean, problem_codes: [pulse_rust, pulse_leaf_spot], active_g: 148, amount: 500, water_litres: 500, page: 48}
    - {crop_code: sugarcane, problem_codes: [sugarcane_red_rot, sugarcane_smut, pulse_rust], active_g: 120, amount: 400, water_litres: 400, page: 47}
    - {crop_code: tomato, problem_codes: [late_blight, early_blight], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: turmeric, problem_codes: [turmeric_rhizome_rot, turmeric_leaf_spot], active_g: 150, amount: 500, water_litres: 500, page: 47}
    - {crop_code: wheat, problem_codes: [wheat_brown_rust, wheat_yellow_rust, powdery_mildew], active_g: 150, amount: 500, water_litres: 500, page: 47}
- ingredient: azoxystrobin
  name: 23% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chilli, problem_codes: [chilli_anthracnose, powdery_mildew], active_g: 125, amount: 500, water_litres: 500, page: 2}
    - {crop_code: cucumber, problem_codes: [downy_mildew, powdery_mildew], active_g: 125, amount: 500, water_litres: 500, page: 2}
    - {crop_code: cumin, problem_codes: [cumin_blight, powdery_mildew], active_g: 115, amount: 500, water_litres: 500, page: 2}
    - {crop_code: grapes, problem_codes: [downy_mildew, powdery_mildew], active_g: 125, amount: 500, water_litres: 500, page: 2}
    - {crop_code: mango, problem_codes: [mango_powdery_mildew, fruit_anthracnose], active_g: 25, amount: 100, water_litres: 100, is_dilution: true, page: 2}
    - {crop_code: pomegranate, problem_codes: [pomegranate_fruit_spot], active_g: 115, amount: 500, water_litres: 500, page: 2}
    - {crop_code: potato, problem_codes: [late_blight], active_g: 125, amount: 500, water_litres: 500, page: 2}
    - {crop_code: tomato, problem_codes: [late_blight, early_blight], active_g: 125, amount: 500, water_litres: 500, page: 2}
- ingredient: copper_oxychloride
  name: 50% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: banana, problem_codes: [banana_sigatoka, fruit_anthracnose], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: betel_vine, problem_codes: [tree_root_rot], active_g: 1250, amount: 2500, water_litres: 1000, is_dilution: true, method: drench, page: 8}
    - {crop_code: betel_vine, problem_codes: [tree_leaf_spot], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: cardamom, problem_codes: [tree_leaf_spot], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: chilli, problem_codes: [vegetable_leaf_spot], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: chilli, problem_codes: [chilli_anthracnose], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: citrus, problem_codes: [citrus_canker, fruit_anthracnose], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: coconut, problem_codes: [coconut_bud_rot], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: grapes, problem_codes: [downy_mildew], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: potato, problem_codes: [early_blight, late_blight], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: tobacco, problem_codes: [vegetable_leaf_spot], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
    - {crop_code: tomato, problem_codes: [early_blight, late_blight, bacterial_leaf_spot], active_g: 1250, amount: 2500, water_litres: 750, page: 8}
- ingredient: tebuconazole
  name: 25.9% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: black_gram, problem_codes: [pulse_leaf_spot], active_g: 187.5, amount: 750, water_litres: 500, page: 37}
    - {crop_code: chilli, problem_codes: [powdery_mildew, chilli_anthracnose], active_g: 125, amount: 500, water_litres: 500, page: 37}
    - {crop_code: groundnut, problem_codes: [groundnut_rust, groundnut_tikka], active_g: 125, amount: 500, water_litres: 500, page: 37}
    - {crop_code: onion, problem_codes: [onion_purple_blotch], active_g: 156.3, amount: 625, water_litres: 500, page: 37}
    - {crop_code: rice, problem_codes: [rice_sheath_blight, rice_blast], active_g: 187.5, amount: 750, water_litres: 500, page: 37}
    - {crop_code: soybean, problem_codes: [pulse_leaf_spot], active_g: 156.3, amount: 625, water_litres: 500, page: 37}
- ingredient: difenoconazole
  name: 25% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [apple_scab], active_g: 4, amount: 15, water_litres: 100, is_dilution: true, page: 11}
    - {crop_code: cumin, problem_codes: [cumin_blight, powdery_mildew], active_g: 62.5, amount: 250, water_litres: 500, page: 11}
    - {crop_code: grapes, problem_codes: [fruit_anthracnose, powdery_mildew], active_g: 37.5, amount: 150, water_litres: 500, page: 11}
    - {crop_code: onion, problem_codes: [onion_purple_blotch], active_g: 125, amount: 500, water_litres: 500, page: 11}
- ingredient: tebuconazole_trifloxystrobin
  name: 50% + 25% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [powdery_mildew, tree_leaf_spot], active_g: 30, amount: 40, water_litres: 100, is_dilution: true, page: 87}
    - {crop_code: banana, problem_codes: [banana_sigatoka], active_g: 262.5, amount: 350, water_litres: 700, page: 87}
    - {crop_code: brinjal, problem_codes: [vegetable_leaf_spot], active_g: 262.5, amount: 350, water_litres: 500, page: 87}
    - {crop_code: chilli, problem_codes: [vegetable_leaf_spot, chilli_anthracnose, powdery_mildew], active_g: 187.5, amount: 250, water_litres: 500, page: 87}
    - {crop_code: cotton, problem_codes: [cotton_leaf_spot], active_g: 225, amount: 300, water_litres: 500, page: 87}
    - {crop_code: cumin, problem_codes: [cumin_blight, powdery_mildew], active_g: 262.5, amount: 350, water_litres: 500, page: 87}
    - {crop_code: maize, problem_codes: [maize_leaf_blight], active_g: 262.5, amount: 350, water_litres: 500, page: 87}
    - {crop_code: mango, problem_codes: [mango_powdery_mildew, fruit_anthracnose], active_g: 56, amount: 75, water_litres: 100, is_dilution: true, page: 87}
    - {crop_code: okra, problem_codes: [powdery_mildew], active_g: 225, amount: 300, water_litres: 500, page: 87}
    - {crop_code: onion, problem_codes: [onion_purple_blotch], active_g: 225, amount: 300, water_litres: 500, page: 87}
    - {crop_code: pea, problem_codes: [powdery_mildew], active_g: 262.5, amount: 350, water_litres: 500, page: 87}
    - {crop_code: rice, problem_codes: [rice_grain_discolouration, rice_blast, rice_sheath_blight], active_g: 150, amount: 200, water_litres: 375, page: 87}
    - {crop_code: tea, problem_codes: [tea_blister_blight], active_g: 93.75, amount: 125, water_litres: 500, page: 87}
    - {crop_code: tomato, problem_codes: [early_blight], active_g: 262.5, amount: 350, water_litres: 500, page: 87}
    - {crop_code: wheat, problem_codes: [wheat_yellow_rust, powdery_mildew], active_g: 225, amount: 300, water_litres: 300, page: 87}
- ingredient: propineb
  name: 70% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [cotton_leaf_spot], active_g: 875, amount: 1250, water_litres: 500, page: 26}
    - {crop_code: pomegranate, problem_codes: [pomegranate_fruit_spot], active_g: 210, amount: 300, water_litres: 100, is_dilution: true, page: 25}
    - {crop_code: rice, problem_codes: [rice_brown_spot], active_g: 1050, amount: 1500, water_litres: 500, page: 26}
    - {crop_code: tomato, problem_codes: [vegetable_fruit_rot], active_g: 210, amount: 300, water_litres: 100, is_dilution: true, page: 26}
- ingredient: zineb
  name: 75% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: ash_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: bitter_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: bottle_gourd, problem_codes: [downy_mildew], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: bottle_gourd, problem_codes: [vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: cauliflower, problem_codes: [alternaria_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: chilli, problem_codes: [vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: cucumber, problem_codes: [downy_mildew], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: cucumber, problem_codes: [vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: finger_millet, problem_codes: [rice_blast], active_g: 1125, amount: 1500, water_litres: 750, page: 42}
    - {crop_code: guava, problem_codes: [fruit_anthracnose], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: ivy_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: maize, problem_codes: [maize_leaf_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 42}
    - {crop_code: muskmelon, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: onion, problem_codes: [downy_mildew], active_g: 1125, amount: 1500, water_litres: 750, page: 42}
    - {crop_code: pointed_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: potato, problem_codes: [early_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: pumpkin, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: ridge_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: round_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: snake_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: sorghum, problem_codes: [maize_leaf_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 42}
    - {crop_code: sponge_gourd, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: watermelon, problem_codes: [downy_mildew], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: watermelon, problem_codes: [vegetable_leaf_spot], active_g: 1125, amount: 1500, water_litres: 750, page: 43}
    - {crop_code: wheat, problem_codes: [wheat_leaf_blight], active_g: 1125, amount: 1500, water_litres: 750, page: 42}
- ingredient: copper_hydroxide
  name: 53.8% DF
  # The register counts metallic copper.
  active_pct: 35
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_bacterial_blight, rice_false_smut], active_g: 525, amount: 1500, water_litres: 500, page: 9}
- ingredient: carbendazim_mancozeb
  name: 12% + 63% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chilli, problem_codes: [chilli_anthracnose, vegetable_leaf_spot, powdery_mildew], active_g: 563, amount: 750, water_litres: 500, page: 55}
    - {crop_code: citrus, problem_codes: [dieback], active_g: 1150, amount: 1500, water_litres: 500, page: 56}
    - {crop_code: citrus, problem_codes: [fruit_anthracnose], active_g: 230, amount: 300, water_litres: 100, is_dilution: true, page: 56}
    - {crop_code: grapes, problem_codes: [fruit_anthracnose], active_g: 110, amount: 150, water_litres: 100, is_dilution: true, page: 55}
    - {crop_code: groundnut, problem_codes: [groundnut_tikka], active_g: 375, amount: 500, water_litres: 500, page: 55}
    - {crop_code: maize, problem_codes: [millet_downy_mildew], active_g: 750, amount: 1000, water_litres: 500, page: 55}
    - {crop_code: mango, problem_codes: [fruit_anthracnose, mango_powdery_mildew], active_g: 110, amount: 150, water_litres: 100, is_dilution: true, page: 55}
    - {crop_code: potato, problem_codes: [early_blight], active_g: 1312.5, amount: 1750, water_litres: 500, page: 55}
    - {crop_code: rice, problem_codes: [rice_blast], active_g: 563, amount: 750, water_litres: 750, page: 55}
    - {crop_code: soybean, problem_codes: [pulse_leaf_spot], active_g: 937.5, amount: 1250, water_litres: 500, page: 56}
    - {crop_code: tea, problem_codes: [tea_blister_blight], active_g: 937.5, amount: 1250, water_litres: 250, page: 55}
- ingredient: thiophanate_methyl
  name: 70% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: grapes, problem_codes: [fruit_anthracnose], active_g: 500, amount: 715, water_litres: 750, page: 40}
    - {crop_code: papaya, problem_codes: [powdery_mildew], active_g: 500, amount: 715, water_litres: 750, page: 40}
    - {crop_code: soybean, problem_codes: [pulse_leaf_spot], active_g: 525, amount: 750, water_litres: 500, page: 40}
- ingredient: chlorothalonil
  name: 75% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cauliflower, problem_codes: [alternaria_blight], active_g: 750, amount: 1000, water_litres: 500, page: 7}
    - {crop_code: watermelon, problem_codes: [downy_mildew, vegetable_leaf_spot], active_g: 750, amount: 1000, water_litres: 500, page: 7}
- ingredient: carbendazim
  name: 50% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: ash_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: ber, problem_codes: [powdery_mildew], active_g: 50, amount: 100, water_litres: 100, is_dilution: true, page: 6}
    - {crop_code: bitter_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: bottle_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: brinjal, problem_codes: [vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: brinjal, problem_codes: [vegetable_fruit_rot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: cotton, problem_codes: [cotton_leaf_spot], active_g: 125, amount: 250, water_litres: 750, page: 5}
    - {crop_code: cowpea, problem_codes: [pulse_leaf_spot, collar_rot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: cowpea, problem_codes: [powdery_mildew], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: cucumber, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: green_gram, problem_codes: [powdery_mildew], active_g: 250, amount: 500, water_litres: 750, page: 6}
    - {crop_code: green_gram, problem_codes: [pulse_leaf_spot], active_g: 125, amount: 250, water_litres: 750, page: 6}
    - {crop_code: groundnut, problem_codes: [groundnut_tikka], active_g: 112.5, amount: 225, water_litres: 750, page: 5}
    - {crop_code: guar, problem_codes: [powdery_mildew], active_g: 175, amount: 350, water_litres: 750, page: 6}
    - {crop_code: ivy_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: muskmelon, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: pea, problem_codes: [powdery_mildew], active_g: 125, amount: 250, water_litres: 600, page: 6}
    - {crop_code: pointed_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: pumpkin, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: rice, problem_codes: [rice_blast, rice_sheath_blight], active_g: 125, amount: 250, water_litres: 750, page: 5}
    - {crop_code: ridge_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: rose, problem_codes: [powdery_mildew], active_g: 25, amount: 50, water_litres: 100, is_dilution: true, page: 6}
    - {crop_code: round_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: snake_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: sponge_gourd, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
    - {crop_code: watermelon, problem_codes: [powdery_mildew, vegetable_leaf_spot], active_g: 150, amount: 300, water_litres: 600, page: 6}
- ingredient: thifluzamide
  name: 24% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_sheath_blight], active_g: 90, amount: 375, water_litres: 500, page: 39}
- ingredient: validamycin
  name: 3% L
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_sheath_blight], active_g: 60, amount: 2000, water_litres: 750, page: 42}
- ingredient: isoprothiolane
  name: 40% EC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_blast], active_g: 300, amount: 750, water_litres: 500, page: 15}
- ingredient: hexaconazole
  name: 75% WG
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_sheath_rot], active_g: 50, amount: 66.7, water_litres: 500, page: 14}
- ingredient: tebuconazole
  name: 38.39% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cabbage, problem_codes: [alternaria_blight], active_g: 258, amount: 600, water_litres: 375, page: 38}
- ingredient: kasugamycin
  name: 3% SL
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cabbage, problem_codes: [black_rot], active_g: 45, amount: 1500, water_litres: 500, page: 15}
    - {crop_code: chilli, problem_codes: [bacterial_leaf_spot], active_g: 30, amount: 1000, water_litres: 375, page: 15}
- ingredient: kasugamycin_copper_oxychloride
  name: 5% + 45% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: pomegranate, problem_codes: [pomegranate_bacterial_blight], active_g: 50, amount: 100, water_litres: 100, is_dilution: true, page: 69}
- ingredient: metalaxyl_mancozeb
  name: 4% + 64% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: black_pepper, problem_codes: [tree_root_rot], active_g: 170, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 73}
    - {crop_code: mustard, problem_codes: [downy_mildew], active_g: 1700, amount: 2500, water_litres: 1000, page: 73}
- ingredient: metalaxyl_chlorothalonil
  name: 3.3% + 33.1% SC
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: ginger, problem_codes: [turmeric_rhizome_rot], active_g: 72.8, amount: 200, water_litres: 100, is_dilution: true, method: drench, page: 74}
- ingredient: captan
  name: 75% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: apple, problem_codes: [apple_scab], active_g: 120, amount: 167, water_litres: 100, is_dilution: true, page: 4}
    - {crop_code: beans, problem_codes: [damping_off], active_g: 187.5, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 4}
    - {crop_code: brinjal, problem_codes: [damping_off], active_g: 187.5, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 4}
    - {crop_code: cabbage, problem_codes: [damping_off], active_g: 187.5, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 4}
    - {crop_code: cauliflower, problem_codes: [damping_off], active_g: 187.5, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 4}
    - {crop_code: chilli, problem_codes: [damping_off], active_g: 187.5, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 4}
    - {crop_code: citrus, problem_codes: [citrus_scab], active_g: 120, amount: 167, water_litres: 100, is_dilution: true, page: 4}
    - {crop_code: rose, problem_codes: [vegetable_leaf_spot], active_g: 1250, amount: 1667, water_litres: 1000, page: 4}
    - {crop_code: tomato, problem_codes: [damping_off], active_g: 187.5, amount: 250, water_litres: 100, is_dilution: true, method: drench, page: 4}
