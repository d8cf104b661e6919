# The product and its amount are registered for the crop, but against another problem.
# A university's or ICAR's guide advises the ingredient against this one.
- ingredient: propiconazole
  name: 25% EC
  sources: [cibrc_registered_uses, tnau_agriculture]
  uses:
    - {crop_code: rice, problem_codes: [rice_false_smut], active_g: 125, amount: 500, water_litres: 500}
- ingredient: copper_oxychloride
  name: 50% WG
  sources: [cibrc_registered_uses, icar_rabi]
  uses:
    - {crop_code: mango, problem_codes: [dieback], active_g: 120, amount: 240, water_litres: 100, is_dilution: true}
- ingredient: copper_oxychloride
  name: 50% WP
  sources: [cibrc_registered_uses, icar_kharif, icar_rabi]
  uses:
    - {crop_code: chilli, problem_codes: [bacterial_wilt], active_g: 1250, amount: 2500, water_litres: 1000, is_dilution: true, method: drench}
    - {crop_code: tomato, problem_codes: [bacterial_wilt, fusarium_wilt], active_g: 1250, amount: 2500, water_litres: 1000, is_dilution: true, method: drench}
- ingredient: chlorpyrifos
  name: 20% EC
  # TNAU spreads the same 375 g of the ingredient as a dust.
  sources: [cibrc_registered_uses, tnau_agriculture, model_written]
  uses:
    - {crop_code: rice, problem_codes: [termite], active_g: 375, amount: 1875, method: soil}
