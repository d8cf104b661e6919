# Crops in the order in which farmers ask about them most.
#
# kc (initial, mid-season, end) is from FAO-56 Table 12; root_depth_m (the lower value) and
# depletion_fraction are from Table 22. coefficients_borrowed_from marks a crop that FAO-56 lacks.
#
# stage_days (initial, development, mid-season, late) has one of these values of stage_source:
#   fao56_india   an Indian row of FAO-56 Table 11
#   iit_bombay    IIT Bombay's kharif water balance model for Maharashtra
#   fao56_abroad  a row of Table 11 from another country
#   borrowed      the Table 11 row of a similar crop
#   evergreen     one constant stage, assumed
#
# crown_growth is model-written, for orchards at the usual spacing.

- code: rice
  group: cereal
  stage_days: [30, 30, 60, 30]
  stage_source: fao56_abroad
  kc: [1.05, 1.2, 0.75]
  root_depth_m: 0.5
  depletion_fraction: 0.2
  is_transplanted: true
  is_paddy: true

- code: wheat
  group: cereal
  stage_days: [15, 25, 50, 30]
  stage_source: fao56_india
  kc: [0.3, 1.15, 0.25]
  root_depth_m: 1.0
  depletion_fraction: 0.55

- code: cotton
  group: commercial
  stage_days: [30, 50, 55, 45]
  stage_source: iit_bombay
  kc: [0.35, 1.17, 0.6]
  root_depth_m: 1.0
  depletion_fraction: 0.65

- code: maize
  group: cereal
  stage_days: [20, 35, 40, 30]
  stage_source: fao56_india
  kc: [0.3, 1.2, 0.35]
  root_depth_m: 1.0
  depletion_fraction: 0.55

- code: mustard
  group: oilseed
  stage_days: [20, 35, 45, 25]
  stage_source: borrowed
  kc: [0.35, 1.1, 0.35]
  root_depth_m: 1.0
  depletion_fraction: 0.6
  coefficients_borrowed_from: rapeseed

- code: chickpea
  group: pulse
  stage_days: [20, 30, 40, 20]
  stage_source: borrowed
  kc: [0.4, 1.0, 0.35]
  root_depth_m: 0.6
  depletion_fraction: 0.5

- code: soybean
  group: oilseed
  stage_days: [16, 23, 47, 19]
  stage_source: iit_bombay
  kc: [0.5, 1.15, 0.5]
  root_depth_m: 0.6
  depletion_fraction: 0.5

- code: onion
  group: vegetable
  stage_days: [12, 19, 54, 30]
  stage_source: iit_bombay
  kc: [0.7, 1.05, 0.75]
  root_depth_m: 0.3
  depletion_fraction: 0.3
  is_transplanted: true

- code: sugarcane
  group: commercial
  stage_days: [28, 48, 151, 138]
  stage_source: iit_bombay
  kc: [0.4, 1.25, 0.75]
  root_depth_m: 1.2
  depletion_fraction: 0.65
  can_ratoon: true

- code: chilli
  group: vegetable
  stage_days: [40, 55, 63, 32]
  stage_source: iit_bombay
  kc: [0.6, 1.05, 0.9]
  root_depth_m: 0.5
  depletion_fraction: 0.3
  coefficients_borrowed_from: sweet pepper
  is_transplanted: true
  is_picked_green: true

- code: groundnut
  group: oilseed
  stage_days: [23, 32, 42, 23]
  stage_source: iit_bombay
  kc: [0.4, 1.15, 0.6]
  root_depth_m: 0.5
  depletion_fraction: 0.5

- code: green_gram
  group: pulse
  stage_days: [8, 12, 24, 16]
  stage_source: iit_bombay
  kc: [0.4, 1.05, 0.35]
  root_depth_m: 0.6
  depletion_fraction: 0.45

- code: potato
  group: vegetable
  stage_days: [25, 30, 30, 20]
  stage_source: iit_bombay
  kc: [0.5, 1.15, 0.75]
  root_depth_m: 0.4
  depletion_fraction: 0.35

- code: mango
  group: fruit
  stage_days: [60, 90, 120, 95]
  stage_source: borrowed
  kc: [0.6, 0.85, 0.75]
  root_depth_m: 1.2
  depletion_fraction: 0.5
  coefficients_borrowed_from: avocado, with the roots of citrus
  cycle_start_month: 11
  crown_growth: {planting_share: 0.1, full_size_years: 8}

- code: black_gram
  group: pulse
  stage_days: [11, 17, 33, 22]
  stage_source: iit_bombay
  kc: [0.4, 1.05, 0.35]
  root_depth_m: 0.6
  depletion_fraction: 0.45
  coefficients_borrowed_from: green gram

- code: barley
  group: cereal
  stage_days: [15, 25, 50, 30]
  stage_source: fao56_india
  kc: [0.3, 1.15, 0.25]
  root_depth_m: 1.0
  depletion_fraction: 0.55

- code: sorghum
  group: cereal
  stage_days: [20, 30, 40, 30]
  stage_source: iit_bombay
  kc: [0.3, 1.05, 0.55]
  root_depth_m: 1.0
  depletion_fraction: 0.55

- code: pearl_millet
  group: cereal
  stage_days: [13, 21, 34, 22]
  stage_source: iit_bombay
  kc: [0.3, 1.0, 0.3]
  root_depth_m: 1.0
  depletion_fraction: 0.55

- code: finger_millet
  group: cereal
  stage_days: [15, 25, 40, 25]
  stage_source: fao56_abroad
  kc: [0.3, 1.0, 0.3]
  root_depth_m: 1.0
  depletion_fraction: 0.55

- code: sunflower
  group: oilseed
  stage_days: [17, 29, 38, 21]
  stage_source: iit_bombay
  kc: [0.35, 1.1, 0.35]
  root_depth_m: 0.8
  depletion_fraction: 0.45

- code: sesame
  group: oilseed
  stage_days: [20, 30, 40, 20]
  stage_source: fao56_abroad
  kc: [0.35, 1.1, 0.25]
  root_depth_m: 1.0
  depletion_fraction: 0.6

- code: castor
  group: oilseed
  stage_days: [25, 40, 65, 50]
  stage_source: fao56_abroad
  kc: [0.35, 1.15, 0.55]
  root_depth_m: 1.0
  depletion_fraction: 0.5

- code: safflower
  group: oilseed
  stage_days: [20, 35, 45, 25]
  stage_source: fao56_abroad
  kc: [0.35, 1.1, 0.25]
  root_depth_m: 1.0
  depletion_fraction: 0.6

- code: pigeon_pea
  group: pulse
  stage_days: [28, 46, 50, 41]
  stage_source: iit_bombay
  kc: [0.4, 1.15, 0.35]
  root_depth_m: 0.6
  depletion_fraction: 0.45
  coefficients_borrowed_from: dry beans

- code: lentil
  group: pulse
  stage_days: [20, 30, 60, 40]
  stage_source: fao56_abroad
  kc: [0.4, 1.1, 0.3]
  root_depth_m: 0.6
  depletion_fraction: 0.5

- code: pea
  group: pulse
  stage_days: [20, 30, 35, 15]
  stage_source: fao56_abroad
  kc: [0.5, 1.15, 1.1]
  root_depth_m: 0.6
  depletion_fraction: 0.35
  is_picked_green: true

- code: tomato
  group: vegetable
  stage_days: [30, 41, 41, 25]
  stage_source: iit_bombay
  kc: [0.6, 1.15, 0.8]
  root_depth_m: 0.7
  depletion_fraction: 0.4
  is_transplanted: true
  is_picked_green: true

- code: brinjal
  group: vegetable
  stage_days: [44, 58, 58, 30]
  stage_source: iit_bombay
  kc: [0.6, 1.05, 0.9]
  root_depth_m: 0.7
  depletion_fraction: 0.45
  is_transplanted: true
  is_picked_green: true

- code: cauliflower
  group: vegetable
  stage_days: [14, 18, 43, 10]
  stage_source: iit_bombay
  kc: [0.7, 1.05, 0.95]
  root_depth_m: 0.4
  depletion_fraction: 0.45
  is_transplanted: true
  is_picked_green: true

- code: cabbage
  group: vegetable
  stage_days: [20, 30, 20, 10]
  stage_source: fao56_abroad
  kc: [0.7, 1.05, 0.95]
  root_depth_m: 0.5
  depletion_fraction: 0.45
  is_transplanted: true
  is_picked_green: true

- code: cucumber
  group: vegetable
  stage_days: [20, 30, 40, 15]
  stage_source: fao56_abroad
  kc: [0.6, 1.0, 0.75]
  root_depth_m: 0.7
  depletion_fraction: 0.5
  is_picked_green: true

- code: watermelon
  group: fruit
  stage_days: [20, 30, 30, 30]
  stage_source: fao56_abroad
  kc: [0.4, 1.0, 0.75]
  root_depth_m: 0.8
  depletion_fraction: 0.4

- code: turmeric
  group: commercial
  stage_days: [40, 67, 73, 60]
  stage_source: iit_bombay
  kc: [0.5, 1.1, 0.95]
  root_depth_m: 0.4
  depletion_fraction: 0.35
  coefficients_borrowed_from: roots and tubers

- code: cassava
  group: vegetable
  stage_days: [20, 40, 90, 60]
  stage_source: fao56_abroad
  kc: [0.3, 0.8, 0.3]
  root_depth_m: 0.5
  depletion_fraction: 0.35

- code: banana
  group: fruit
  stage_days: [112, 84, 112, 7]
  stage_source: iit_bombay
  kc: [0.5, 1.1, 1.0]
  root_depth_m: 0.5
  depletion_fraction: 0.35
  is_picked_green: true
  can_ratoon: true

- code: grapes
  group: fruit
  stage_days: [20, 40, 120, 60]
  stage_source: fao56_abroad
  kc: [0.3, 0.85, 0.45]
  root_depth_m: 1.0
  depletion_fraction: 0.35
  cycle_start_month: 4
  crown_growth: {planting_share: 0.3, full_size_years: 2}

- code: citrus
  group: fruit
  stage_days: [60, 90, 120, 95]
  stage_source: fao56_abroad
  kc: [0.7, 0.65, 0.7]
  root_depth_m: 1.2
  depletion_fraction: 0.5
  cycle_start_month: 1
  crown_growth: {planting_share: 0.15, full_size_years: 6}

- code: coconut
  group: fruit
  stage_days: [0, 0, 365, 0]
  stage_source: evergreen
  kc: [0.95, 1.0, 1.0]
  root_depth_m: 0.7
  depletion_fraction: 0.65
  cycle_start_month: 1
  crown_growth: {planting_share: 0.2, full_size_years: 5}

- code: tea
  group: commercial
  stage_days: [0, 0, 365, 0]
  stage_source: evergreen
  kc: [0.95, 1.0, 1.0]
  root_depth_m: 0.9
  depletion_fraction: 0.4
  cycle_start_month: 1
  crown_growth: {planting_share: 0.4, full_size_years: 4}
