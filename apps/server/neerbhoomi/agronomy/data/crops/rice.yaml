rank: 1
name: {en: paddy, hi: धान, ta: நெல்}
aliases: [rice, basmati, paady, pady, paddi, dhan, dhaan, chawal, jhona, चावल, बासमती, झोना, nel, nellu, nerpayir, நெல்லு, நெற்பயிர், நெல்லில், நெல்லுக்கு, அரிசி]
group: cereal
sowing_windows:
  - {season: kharif, start: 05-25, end: 06-30}
  - {season: kharif, start: 05-20, end: 06-20, regions: [north_west]}
  - {season: kharif, start: 06-01, end: 07-10, regions: [east, north_east]}
  - {season: boro, start: 11-15, end: 12-15, regions: [east, north_east]}
  - {season: kharif, start: 06-01, end: 07-20, regions: [south]}
  - {season: rabi, start: 11-15, end: 12-20, regions: [south]}
  - {season: sornavari, start: 04-01, end: 05-31, regions: [tamil_nadu]}
  - {season: kuruvai, start: 06-01, end: 07-15, regions: [tamil_nadu]}
  - {season: samba, start: 08-01, end: 08-31, regions: [tamil_nadu]}
  - {season: thaladi, start: 09-01, end: 10-31, regions: [tamil_nadu]}
  - {season: navarai, start: 12-01, end: 01-31, regions: [tamil_nadu]}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 115}
seasonal_durations:
  - {start: 12-01, end: 01-31, duration_pct: 108}
next_crops: [wheat, green_gram, rice]
southern_next_crops: [rice, black_gram, groundnut]
spacing: {row_cm: 20, plant_cm: 15}
stage_days: [30, 30, 60, 30]
stage_source: fao56_abroad
stage_starts_pct: {tillering: 10, panicle_initiation: 37, flowering: 61, grain_filling: 73, late: 87}
critical_stages:
  - {stage: tillering, day: 20}
  - {stage: panicle_initiation, day: 45}
  - {stage: flowering, day: 75}
  - {stage: grain_filling, day: 90}
frost: {limit_c: 3}
heat: {limit_c: 37, stages: [flowering]}
kc: [1.05, 1.2, 0.75]
root_depth_m: 0.75
shallow_root_depth_m: 0.5
depletion_fraction: 0.2
is_transplanted: true
is_paddy: true
