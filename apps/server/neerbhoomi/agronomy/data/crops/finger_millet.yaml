rank: 19
name: {en: finger millet, hi: रागी, ta: கேழ்வரகு}
aliases: [ragi, raagi, mandua, madua, nachni, मंडुआ, मड़ुआ, नाचनी, kezhvaragu, kelvaragu, keppai, ராகி, கேப்பை, கேழ்வரகில், marua]
group: cereal
sowing_windows:
  - {season: kharif, start: 06-10, end: 07-31}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-31, regions: [tamil_nadu]}
  - {season: margazhi, start: 12-01, end: 01-31, regions: [tamil_nadu]}
next_crops: [groundnut, black_gram]
spacing: {row_cm: 30, plant_cm: 10}
stage_days: [15, 25, 40, 25]
stage_source: fao56_abroad
critical_stages:
  - {stage: tillering, day: 25}
  - {stage: flowering, day: 60}
  - {stage: grain_filling, day: 80}
frost: {limit_c: 3}
heat: {limit_c: 38, stages: [mid]}
kc: [0.3, 1.0, 0.3]
root_depth_m: 1.5
shallow_root_depth_m: 1.0
depletion_fraction: 0.55
first_watering_day: 14
ripens_dry: true
is_drought_tolerant: true
can_lodge: true
