- code: kidney_bean
  name: {en: kidney bean, hi: राजमा, ta: ராஜ்மா}
  aliases: [rajma, rajmash]
  similar_crop: pea
  sowing_months: [[10, 11]]
  varieties: [PDR 14, HUR 15, HUR 137]
  irrigation_advice: water_pulse
  growth_advice: grow_vegetable
  duration_days: [110, 130]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: cowpea
  name: {en: cowpea, hi: लोबिया, ta: தட்டைப்பயறு}
  aliases: [cow pea, lobia, காராமணி, karamani, chawla, barbati, thattai payaru, बरबटी]
  similar_crop: green_gram
  sowing_months: [[2, 3], [6, 7]]
  varieties: [Pusa 152, RC 101, Pant Lobia 1]
  irrigation_advice: water_pulse
  growth_advice: grow_pulse
  duration_days: [65, 90]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: guar
  name: {en: guar, hi: ग्वार, ta: கொத்தவரை}
  aliases: [gwar, cluster bean]
  similar_crop: green_gram
  sowing_months: [[6, 7]]
  varieties: [RGC 936, RGC 1066, HG 2-20]
  irrigation_advice: water_pulse
  growth_advice: grow_pulse
  duration_days: [85, 115]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: horse_gram
  name: {en: horse gram, hi: कुलथी, ta: கொள்ளு}
  aliases: [kulthi, kollu]
  similar_crop: green_gram
  sowing_months: [[8, 10]]
  varieties: [Paiyur 2, CRIDA 18R]
  irrigation_advice: water_pulse
  growth_advice: grow_pulse
  duration_days: [90, 120]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: moth_bean
  name: {en: moth bean, hi: मोठ, ta: நரிப்பயறு}
  similar_crop: green_gram
  sowing_months: [[7, 8]]
  varieties: [RMO 40, RMO 257, RMO 435]
  irrigation_advice: water_pulse
  growth_advice: grow_pulse
  duration_days: [60, 85]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: linseed
  name: {en: linseed, hi: अलसी, ta: ஆளி விதை}
  aliases: [alsi, flax]
  similar_crop: sesame
  sowing_months: [[10, 11]]
  varieties: [Shekhar, Padmini, T 397]
  irrigation_advice: water_pulse
  growth_advice: grow_oilseed
  duration_days: [115, 145]
  harvest_advice: harvest_seed
  sources: [model_written]

- code: berseem
  name: {en: berseem, hi: बरसीम, ta: பெர்சீம்}
  aliases: [barseem]
  similar_crop: pea
  sowing_months: [[9, 10]]
  varieties: [Mescavi, Wardan, BL 42]
  irrigation_advice: water_leafy
  duration_days: [50, 60]
  harvest_advice: harvest_fodder
  sources: [model_written]
