rank: 4
name: {en: maize, hi: मक्का, ta: மக்காச்சோளம்}
aliases: [corn, sweet corn, maze, makka, makki, makai, makke, bhutta, मक्के, मक्की, मकई, भुट्टा, makkacholam, makka cholam, makkasolam, மக்காச்சோள, மக்கா சோளம், மக்காசோளம், மக்காச்சோளத்தில், மக்காச்சோளத்துக்கு]
group: cereal
sowing_windows:
  - {season: kharif, start: 06-15, end: 07-15}
  - {season: rabi, start: 10-15, end: 11-15}
  - {season: kharif, start: 05-20, end: 06-30, regions: [north_west, hills]}
  - {season: spring, start: 01-20, end: 02-15, regions: [north_west]}
  - {season: adi, start: 07-01, end: 08-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-31, regions: [tamil_nadu]}
  - {season: thai, start: 01-01, end: 02-28, regions: [tamil_nadu]}
seasonal_durations:
  - {start: 05-15, end: 08-15, duration_pct: 84}
next_crops: [wheat, mustard, green_gram, rice]
southern_next_crops: [chickpea, groundnut, black_gram]
spacing: {row_cm: 60, plant_cm: 20}
stage_days: [20, 35, 40, 30]
stage_source: fao56_india
stage_starts_pct: {knee_high: 18, development: 29, tasselling: 40, grain_filling: 58, late: 84}
critical_stages:
  - {stage: knee_high, day: 25}
  - {stage: tasselling, day: 50}
  - {stage: grain_filling, day: 75}
frost: {limit_c: 3, stages: [initial, knee_high, development, tasselling, grain_filling]}
heat: {limit_c: 40, stages: [tasselling, grain_filling]}
kc: [0.3, 1.2, 0.35]
root_depth_m: 1.35
shallow_root_depth_m: 1.0
depletion_fraction: 0.55
first_watering_day: 14
ripens_dry: true
can_lodge: true
