rank: 34
name: {en: cassava, hi: कसावा, ta: மரவள்ளி}
aliases: [tapioca, kappa, टैपिओका, maravalli, kuchi kilangu, மரவள்ளிக்கிழங்கு, குச்சிக்கிழங்கு, மரவள்ளியில்]
group: vegetable
sowing_windows:
  - {season: kharif, start: 04-15, end: 06-30}
  - {season: autumn, start: 09-01, end: 10-15}
next_crops: [groundnut, black_gram]
spacing: {row_cm: 90, plant_cm: 90}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 285}
stage_days: [20, 40, 90, 60]
stage_source: fao56_abroad
critical_stages:
  - {stage: establishment, day: 15}
  - {stage: tuber_initiation, day: 60}
  - {stage: tuber_bulking, day: 150}
frost: {limit_c: 3}
kc: [0.3, 0.8, 0.3]
root_depth_m: 0.65
shallow_root_depth_m: 0.5
depletion_fraction: 0.35
establishment_days: [0]
