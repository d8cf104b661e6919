- code: okra
  name: {en: okra, hi: भिंडी, ta: வெண்டை}
  aliases: [bhindi, bhendi, lady finger, ladies finger, ladys finger, vendai, vendakkai, வெண்டைக்காய்]
  similar_crop: brinjal
  sowing_months: [[2, 3], [6, 7]]
  varieties: [Arka Anamika, Parbhani Kranti, Kashi Pragati]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [45, 55]
  harvest_advice: harvest_tender
  sources: [model_written]

- code: garlic
  name: {en: garlic, hi: लहसुन, ta: பூண்டு}
  aliases: [lahsun, lehsun, lasun, poondu, lahsan, lehsan, lassan]
  similar_crop: onion
  sowing_months: [[10, 11]]
  varieties: [Yamuna Safed, Yamuna Safed 3, Bhima Omkar]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [130, 160]
  harvest_advice: harvest_tops
  sources: [model_written]

- code: capsicum
  name: {en: capsicum, hi: शिमला मिर्च, ta: குடைமிளகாய்}
  aliases: [shimla mirch, bell pepper]
  similar_crop: chilli
  sowing_months: [[8, 11]]
  varieties: [California Wonder, Arka Mohini, Indra]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [90, 110]
  harvest_advice: harvest_firm
  sources: [model_written]

- code: bottle_gourd
  name: {en: bottle gourd, hi: लौकी, ta: சுரைக்காய்}
  aliases: [lauki, louki, ghiya, घीया, suraikkai, dudhi, loki, दूधी]
  similar_crop: cucumber
  sowing_months: [[2, 3], [6, 7]]
  varieties: [Pusa Naveen, Kashi Ganga, Arka Bahar]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [55, 70]
  harvest_advice: harvest_tender
  sources: [model_written]

- code: bitter_gourd
  name: {en: bitter gourd, hi: करेला, ta: பாகற்காய்}
  aliases: [karela, பாகல், pavakkai]
  similar_crop: cucumber
  sowing_months: [[2, 3], [6, 7]]
  varieties: [Pusa Do Mausami, Pusa Vishesh, Arka Harit]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [55, 70]
  harvest_advice: harvest_tender
  sources: [model_written]

- code: ridge_gourd
  name: {en: ridge gourd, hi: तोरई, ta: பீர்க்கங்காய்}
  aliases: [torai, turai, peerkangai, tori, toroi, तोरी]
  similar_crop: cucumber
  sowing_months: [[2, 3], [6, 7]]
  varieties: [Pusa Nasdar, Pusa Nutan, Arka Sumeet]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [55, 70]
  harvest_advice: harvest_tender
  sources: [model_written]

- code: snake_gourd
  name: {en: snake gourd, hi: चिचिंडा, ta: புடலங்காய்}
  aliases: [புடலை, pudalai]
  similar_crop: cucumber
  sowing_months: [[1, 2], [6, 7]]
  varieties: [CO 2, PKM 1, MDU 1]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [60, 80]
  harvest_advice: harvest_tender
  sources: [model_written]

- code: pumpkin
  name: {en: pumpkin, hi: कद्दू, ta: பரங்கிக்காய்}
  aliases: [kaddu, பூசணி, poosani, kohda, kashifal, kumhda, parangikai, कोहड़ा, काशीफल]
  similar_crop: cucumber
  sowing_months: [[1, 3], [6, 7]]
  varieties: [Pusa Vishwas, Arka Chandan, Kashi Harit]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [90, 130]
  harvest_advice: harvest_colour
  sources: [model_written]

- code: muskmelon
  name: {en: muskmelon, hi: खरबूजा, ta: முலாம்பழம்}
  aliases: [kharbuja, kharbooja]
  similar_crop: watermelon
  sowing_months: [[1, 3]]
  varieties: [Hara Madhu, Pusa Madhuras, Punjab Sunehri]
  irrigation_advice: water_vegetable
  growth_advice: grow_vegetable
  duration_days: [75, 100]
  harvest_advice: harvest_ripe
  sources: [model_written]

- code: carrot
  name: {en: carrot, hi: गाजर, ta: கேரட்}
  aliases: [gajar]
  similar_crop: potato
  sowing_months: [[8, 11]]
  varieties: [Pusa Rudhira, Pusa Kesar, Pusa Vrishti]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [90, 110]
  harvest_advice: harvest_root
  sources: [model_written]

- code: radish
  name: {en: radish, hi: मूली, ta: முள்ளங்கி}
  aliases: [mooli, muli, mullangi]
  similar_crop: cabbage
  sowing_months: [[9, 11]]
  varieties: [Pusa Chetki, Japanese White, Arka Nishant]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [40, 55]
  harvest_advice: harvest_root
  sources: [model_written]

- code: beetroot
  name: {en: beetroot, hi: चुकंदर, ta: பீட்ரூட்}
  aliases: [chukandar]
  similar_crop: potato
  sowing_months: [[9, 11]]
  varieties: [Detroit Dark Red, Crimson Globe]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [60, 90]
  harvest_advice: harvest_root
  sources: [model_written]

- code: sweet_potato
  name: {en: sweet potato, hi: शकरकंद, ta: சர்க்கரைவள்ளி}
  aliases: [shakarkand]
  similar_crop: potato
  sowing_months: [[6, 7], [10, 11]]
  varieties: [Sree Bhadra, Bhu Sona, Pusa Safed]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [105, 135]
  harvest_advice: harvest_tops
  sources: [model_written]

- code: colocasia
  name: {en: colocasia, hi: अरबी, ta: சேப்பங்கிழங்கு}
  aliases: [arbi, taro, ghuiya, arvi, seppankilangu, घुइयां]
  similar_crop: turmeric
  sowing_months: [[2, 3], [6, 7]]
  varieties: [Muktakeshi, Sree Rashmi, Sree Pallavi]
  irrigation_advice: water_root
  growth_advice: grow_tuber
  duration_days: [150, 190]
  harvest_advice: harvest_tops
  sources: [model_written]

- code: spinach
  name: {en: spinach, hi: पालक, ta: பாலக்கீரை}
  aliases: [palak]
  similar_crop: cabbage
  sowing_months: [[9, 11]]
  varieties: [All Green, Pusa Bharati, Pusa Jyoti]
  irrigation_advice: water_leafy
  growth_advice: grow_vegetable
  duration_days: [25, 35]
  harvest_advice: harvest_leaf
  sources: [model_written]

- code: beans
  name: {en: French bean, hi: फ्रेंच बीन, ta: பீன்ஸ்}
  aliases: [bean, frasbean, बीन्स]
  similar_crop: pea
  sowing_months: [[1, 2], [8, 10]]
  varieties: [Arka Komal, Contender, Pusa Parvati]
  irrigation_advice: water_vegetable
  growth_advice: grow_pulse
  duration_days: [50, 70]
  harvest_advice: harvest_tender
  sources: [model_written]

- code: drumstick
  name: {en: drumstick, hi: सहजन, ta: முருங்கை}
  aliases: [moringa, sahjan, murungai, sahajan, मुनगा]
  similar_crop: mango
  sowing_months: [[7, 10]]
  varieties: [PKM 1, PKM 2, Bhagya]
  irrigation_advice: water_orchard
  growth_advice: grow_orchard
  duration_days: [170, 240]
  harvest_advice: harvest_firm
  sources: [model_written]
