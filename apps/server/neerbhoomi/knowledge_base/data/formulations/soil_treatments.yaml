# Granules for a hectare, and baits for one burrow.
- ingredient: cartap
  name: 4% GR
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_leaf_folder, rice_whorl_maggot], active_g: 750, amount: 18750, method: soil, page: 12}
- ingredient: chlorantraniliprole
  name: 0.4% GR
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_leaf_folder], active_g: 40, amount: 10000, method: soil, page: 13}
    - {crop_code: sugarcane, problem_codes: [sugarcane_early_shoot_borer, sugarcane_top_borer], active_g: 75, amount: 18750, method: soil, page: 13}
- ingredient: fipronil
  name: 0.3% GR
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: rice, problem_codes: [rice_stem_borer, rice_gall_midge, rice_whorl_maggot], active_g: 50, amount: 16670, method: soil, page: 30}
    - {crop_code: sugarcane, problem_codes: [sugarcane_early_shoot_borer, sugarcane_root_borer], active_g: 75, amount: 25000, method: soil, page: 30}
    - {crop_code: wheat, problem_codes: [termite], active_g: 60, amount: 20000, method: soil, page: 30}
- ingredient: fipronil
  name: 0.6% GR
  sources: [cibrc_registered_uses]
  uses:
    - {crop_code: sugarcane, problem_codes: [termite], active_g: 75, amount: 12500, method: soil, page: 30}
    - {crop_code: wheat, problem_codes: [pink_stem_borer], active_g: 60, amount: 10000, method: soil, page: 30}
- ingredient: bromadiolone
  name: 0.005% RB
  # The register gives the strength, and PAU the amount.
  sources: [cibrc_registered_uses, pau_kharif]
  uses:
    - {crop_code: chickpea, problem_codes: [rats], active_g: 0.0005, amount: 10, method: bait, page: 8}
    - {crop_code: coconut, problem_codes: [rats], active_g: 0.0005, amount: 10, method: bait, page: 8}
    - {crop_code: groundnut, problem_codes: [rats], active_g: 0.0005, amount: 10, method: bait, page: 8}
    - {crop_code: rice, problem_codes: [rats], active_g: 0.0005, amount: 10, method: bait, page: 8}
    - {crop_code: sugarcane, problem_codes: [rats], active_g: 0.0005, amount: 10, method: bait, page: 8}
    - {crop_code: wheat, problem_codes: [rats], active_g: 0.0005, amount: 10, method: bait, page: 8}
- ingredient: chlorpyrifos
  name: 20% EC
  # The register states this amount only once; PAU's 1.2 litres an acre confirms it.
  sources: [cibrc_insecticides, pau_rabi]
  uses:
    - {crop_code: wheat, problem_codes: [termite], active_g: 600, amount: 3000, method: soil}
