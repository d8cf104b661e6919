- code: papaya
  name: {en: papaya, hi: पपीता, ta: பப்பாளி}
  aliases: [papita, pappali]
  similar_crop: tomato
  sowing_months: [[2, 3], [6, 10]]
  varieties: [Red Lady, Pusa Nanha, CO 8]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [270, 330]
  harvest_advice: harvest_colour
  sources: [model_written]

- code: guava
  name: {en: guava, hi: अमरूद, ta: கொய்யா}
  aliases: [amrud, amrood, koyya]
  similar_crop: citrus
  sowing_months: [[7, 9]]
  varieties: [Allahabad Safeda, Lucknow 49, Lalit]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  harvest_advice: harvest_colour
  sources: [model_written]

- code: pomegranate
  name: {en: pomegranate, hi: अनार, ta: மாதுளை}
  aliases: [anar, mathulai]
  similar_crop: citrus
  sowing_months: [[2, 3], [7, 8]]
  varieties: [Bhagwa, Ganesh, Mridula]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  harvest_advice: harvest_ripe
  sources: [model_written]

- code: litchi
  name: {en: litchi, hi: लीची, ta: லிச்சி}
  aliases: [lychee]
  similar_crop: mango
  sowing_months: [[7, 9]]
  varieties: [Shahi, China]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  harvest_advice: harvest_ripe
  sources: [model_written]

- code: sapota
  name: {en: sapota, hi: चीकू, ta: சப்போட்டா}
  aliases: [chiku, chikoo]
  similar_crop: mango
  sowing_months: [[6, 9]]
  varieties: [Kalipatti, Cricket Ball, PKM 1]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  harvest_advice: harvest_colour
  sources: [model_written]

- code: amla
  name: {en: amla, hi: आँवला, ta: நெல்லி}
  aliases: [aonla, gooseberry, நெல்லிக்காய்]
  similar_crop: citrus
  sowing_months: [[7, 9]]
  varieties: [NA 7, Chakaiya, Krishna]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  harvest_advice: harvest_colour
  sources: [model_written]

- code: ber
  name: {en: ber, hi: बेर, ta: இலந்தை}
  aliases: [jujube]
  similar_crop: citrus
  sowing_months: [[7, 9]]
  varieties: [Gola, Umran, Seb]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  harvest_advice: harvest_colour
  sources: [model_written]
