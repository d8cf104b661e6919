- code: ginger
  name: {en: ginger, hi: अदरक, ta: இஞ்சி}
  aliases: [adrak, inji]
  similar_crop: turmeric
  sowing_months: [[4, 6]]
  varieties: [IISR Varada, Suprabha, Nadia]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [210, 250]
  harvest_advice: harvest_tops
  sources: [model_written]

- code: coriander
  name: {en: coriander, hi: धनिया, ta: கொத்தமல்லி}
  aliases: [dhaniya, dhania, kothamalli]
  similar_crop: mustard
  sowing_months: [[10, 11]]
  varieties: [RCr 436, Gujarat Coriander 2, Pant Haritama]
  irrigation_advice: water_seed_spice
  growth_advice: grow_vegetable
  duration_days: [90, 130]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: cumin
  name: {en: cumin, hi: जीरा, ta: சீரகம்}
  aliases: [jeera, jira]
  similar_crop: mustard
  sowing_months: [[11, 12]]
  varieties: [Gujarat Cumin 4, RZ 19, RZ 209]
  irrigation_advice: water_seed_spice
  duration_days: [100, 120]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: fenugreek
  name: {en: fenugreek, hi: मेथी, ta: வெந்தயம்}
  aliases: [methi]
  similar_crop: pea
  sowing_months: [[10, 11]]
  varieties: [RMt 1, Pusa Early Bunching, Hisar Sonali]
  irrigation_advice: water_seed_spice
  growth_advice: grow_pulse
  duration_days: [120, 145]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: fennel
  name: {en: fennel, hi: सौंफ, ta: சோம்பு}
  aliases: [saunf, sonf, sounf]
  similar_crop: mustard
  sowing_months: [[9, 10]]
  varieties: [Gujarat Fennel 11, RF 101, RF 125]
  irrigation_advice: water_seed_spice
  growth_advice: grow_vegetable
  duration_days: [150, 180]
  harvest_advice: harvest_umbel
  sources: [model_written]

- code: mint
  name: {en: mint, hi: पुदीना, ta: புதினா}
  aliases: [mentha, pudina, मेंथा, peppermint, pipermint]
  similar_crop: brinjal
  sowing_months: [[1, 3]]
  varieties: [Kosi, CIM Kranti, CIM Unnati]
  irrigation_advice: water_leafy
  growth_advice: grow_vegetable
  duration_days: [100, 120]
  harvest_advice: harvest_herb
  sources: [model_written]

- code: marigold
  name: {en: marigold, hi: गेंदा, ta: செண்டுமல்லி}
  aliases: [genda, சாமந்தி]
  similar_crop: tomato
  sowing_months: [[1, 2], [6, 7], [9, 10]]
  varieties: [Pusa Narangi Gainda, Pusa Basanti Gainda]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [85, 130]
  harvest_advice: harvest_flower
  sources: [model_written]

- code: jasmine
  name: {en: jasmine, hi: चमेली, ta: மல்லிகை}
  aliases: [mogra, malligai, malli poo, gundumalli, mullai]
  similar_crop: citrus
  sowing_months: [[6, 11]]
  varieties: [Gundumalli, Parimullai]
  irrigation_advice: water_vegetable
  growth_advice: grow_orchard
  harvest_advice: harvest_flower
  sources: [model_written]

- code: rose
  name: {en: rose, hi: गुलाब, ta: ரோஜா}
  aliases: [gulab]
  similar_crop: citrus
  sowing_months: [[9, 11]]
  varieties: [Edward, Arka Savi]
  irrigation_advice: water_vegetable
  growth_advice: grow_orchard
  harvest_advice: harvest_flower
  sources: [model_written]
