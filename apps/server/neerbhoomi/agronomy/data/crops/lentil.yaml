rank: 25
name: {en: lentil, hi: मसूर, ta: மசூர் பருப்பு}
aliases: [lentils, masoor, masur, मसूरी, மசூர், மைசூர் பருப்பு, mysore paruppu, masri, masuri dal, मसरी]
group: pulse
sowing_windows:
  - {season: rabi, start: 10-15, end: 11-15}
regional_durations:
  - {min_latitude_deg: 28, duration_days: 145}
  - {min_latitude_deg: 0, duration_days: 120}
seasonal_durations:
  - {start: 11-11, end: 11-25, duration_pct: 93}
  - {start: 11-26, end: 12-10, duration_pct: 86}
  - {start: 12-11, end: 01-31, duration_pct: 79}
next_crops: [rice, maize]
spacing: {row_cm: 22.5}
stage_days: [20, 30, 60, 40]
stage_source: fao56_abroad
critical_stages:
  - {stage: branching, day: 40}
  - {stage: pod_filling, day: 80}
frost: {limit_c: 2, stages: [mid]}
heat: {limit_c: 33, stages: [mid]}
kc: [0.4, 1.1, 0.3]
root_depth_m: 0.7
shallow_root_depth_m: 0.6
depletion_fraction: 0.5
is_legume: true
first_watering_day: 28
ripens_dry: true
is_drought_tolerant: true
