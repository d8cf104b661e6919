rank: 7
name: {en: soybean, hi: सोयाबीन, ta: சோயா}
aliases: [soyabean, soya bean, soya, soy, soyabin, सोया, சோயாபீன், சோயா மொச்சை, சோயாபீன்ஸ்]
group: oilseed
sowing_windows:
  - {season: kharif, start: 06-15, end: 07-10}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-31, regions: [tamil_nadu]}
next_crops: [wheat, chickpea]
southern_next_crops: [chickpea, sorghum]
spacing: {row_cm: 45, plant_cm: 5}
stage_days: [16, 23, 47, 19]
stage_source: iit_bombay
stage_starts_pct: {branching: 18, flowering: 36, pod_filling: 54, late: 84}
critical_stages:
  - {stage: flowering, day: 40}
  - {stage: pod_filling, day: 65}
frost: {limit_c: 2}
heat: {limit_c: 40, stages: [flowering, pod_filling]}
kc: [0.5, 1.15, 0.5]
root_depth_m: 0.95
shallow_root_depth_m: 0.6
depletion_fraction: 0.5
is_legume: true
first_watering_day: 18
ripens_dry: true
