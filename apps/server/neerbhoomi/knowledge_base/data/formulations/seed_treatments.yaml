# Registered amounts for one kilogram of seed.
- ingredient: thiamethoxam
  name: 30% FS
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: maize, problem_codes: [shoot_fly], active_g: 2.4, amount: 8, method: seed_treatment, page: 51}
    - {crop_code: sorghum, problem_codes: [shoot_fly], active_g: 3, amount: 10, method: seed_treatment, page: 50}
    - {crop_code: soybean, problem_codes: [stem_fly], active_g: 1.8, amount: 6, method: seed_treatment, page: 51}
    - {crop_code: wheat, problem_codes: [termite], active_g: 1, amount: 3.3, method: seed_treatment, page: 50}
- ingredient: imidacloprid
  name: 48% FS
  # It holds 600 g a litre.
  active_pct: 60
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: chickpea, problem_codes: [termite], active_g: 1.5, amount: 2.5, method: seed_treatment, page: 35}
    - {crop_code: groundnut, problem_codes: [termite], active_g: 1.2, amount: 2, method: seed_treatment, page: 35}
    - {crop_code: pearl_millet, problem_codes: [shoot_fly, termite], active_g: 7.2, amount: 12, method: seed_treatment, page: 35}
- ingredient: carboxin
  name: 75% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: barley, problem_codes: [wheat_loose_smut], active_g: 1.875, amount: 2.5, method: seed_treatment, page: 7}
    - {crop_code: cotton, problem_codes: [cotton_bacterial_blight], active_g: 1.5, amount: 2, method: seed_treatment, page: 7}
    - {crop_code: wheat, problem_codes: [wheat_loose_smut], active_g: 1.875, amount: 2.5, method: seed_treatment, page: 6}
- ingredient: carboxin_thiram
  name: 37.5% + 37.5% WS
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: cotton, problem_codes: [root_rot], active_g: 2.5, amount: 3.5, method: seed_treatment, page: 58}
    - {crop_code: groundnut, problem_codes: [collar_rot, root_rot], active_g: 2.25, amount: 3, method: seed_treatment, page: 58}
    - {crop_code: pigeon_pea, problem_codes: [root_rot, pulse_wilt], active_g: 3, amount: 4, method: seed_treatment, page: 58}
    - {crop_code: potato, problem_codes: [potato_black_scurf], active_g: 1.87, amount: 2.5, method: seed_treatment, page: 58}
    - {crop_code: soybean, problem_codes: [collar_rot, root_rot], active_g: 2.25, amount: 3, method: seed_treatment, page: 57}
    - {crop_code: wheat, problem_codes: [wheat_loose_smut], active_g: 2.25, amount: 3, method: seed_treatment, page: 57}
- ingredient: carbendazim
  name: 50% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: barley, problem_codes: [wheat_loose_smut], active_g: 1, amount: 2, method: seed_treatment, page: 5}
    - {crop_code: wheat, problem_codes: [wheat_loose_smut], active_g: 1, amount: 2, method: seed_treatment, page: 5}
- ingredient: carbendazim_mancozeb
  name: 12% + 63% WP
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: pea, problem_codes: [pulse_wilt, root_rot], active_g: 2.25, amount: 3, method: seed_treatment, page: 56}
- ingredient: carbendazim_mancozeb
  name: 25% + 50% WS
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: black_gram, problem_codes: [root_rot, collar_rot], active_g: 2.25, amount: 3, method: seed_treatment, page: 56}
    - {crop_code: chickpea, problem_codes: [root_rot, collar_rot], active_g: 2.25, amount: 3, method: seed_treatment, page: 56}
    - {crop_code: onion, problem_codes: [damping_off], active_g: 2.25, amount: 3, method: seed_treatment, page: 57}
- ingredient: thiram
  name: 75% WS
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: sorghum, problem_codes: [millet_smut], active_g: 1.88, amount: 2.5, method: seed_treatment, page: 41}
