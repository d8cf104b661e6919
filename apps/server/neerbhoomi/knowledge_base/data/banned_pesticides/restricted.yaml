- code: aluminium_phosphide
  name: {en: aluminium phosphide, hi: एल्युमिनियम फॉस्फाइड, ta: அலுமினியம் பாஸ்பைடு}
  aliases: [celphos, sulphas, सल्फास, செல்பாஸ்]
  status: restricted
  sources: [cibrc_banned]
- code: captafol
  name: {en: captafol, hi: कैप्टाफॉल, ta: கேப்டாஃபால்}
  status: restricted
  sources: [cibrc_banned]
- code: carbofuran
  name: {en: carbofuran, hi: कार्बोफ्यूरान, ta: கார்போஃப்யூரான்}
  aliases: [furadan, फ्यूराडान, பியூரடான்]
  status: restricted
  sources: [cibrc_banned]
- code: chlorpyrifos
  name: {en: chlorpyrifos, hi: क्लोरपायरीफॉस, ta: குளோர்பைரிபாஸ்}
  aliases: [chlorpyriphos]
  status: restricted
  crop_codes: [citrus]
  sources: [cibrc_banned]
- code: dazomet
  name: {en: dazomet, hi: डैज़ोमेट, ta: டாசோமெட்}
  status: restricted
  crop_codes: [tea]
  sources: [cibrc_banned]
- code: ddt
  name: {en: DDT, hi: डीडीटी, ta: டிடிடி}
  status: restricted
  sources: [cibrc_banned]
- code: dimethoate
  name: {en: dimethoate, hi: डाइमेथोएट, ta: டைமெத்தோயேட்}
  aliases: [rogor, रोगोर, ரோகார்]
  status: restricted
  crop_codes: [mango, banana, grapes, citrus, watermelon, cucumber, tomato, onion, cabbage, chilli, pea]
  sources: [cibrc_banned]
- code: fenitrothion
  name: {en: fenitrothion, hi: फेनिट्रोथियान, ta: ஃபெனிட்ரோதியான்}
  status: restricted
  sources: [cibrc_banned]
- code: malathion
  name: {en: malathion, hi: मैलाथियान, ta: மாலத்தியான்}
  status: restricted
  crop_codes: [sorghum, pea, soybean, castor, sunflower, brinjal, cauliflower, tomato, mango, grapes]
  sources: [cibrc_banned]
- code: mancozeb
  name: {en: mancozeb, hi: मैंकोज़ेब, ta: மேன்கோசெப்}
  status: restricted
  crop_codes: [sorghum, cassava]
  sources: [cibrc_banned]
- code: methyl_bromide
  name: {en: methyl bromide, hi: मिथाइल ब्रोमाइड, ta: மெத்தில் புரோமைடு}
  status: restricted
  sources: [cibrc_banned]
- code: monocrotophos
  name: {en: monocrotophos, hi: मोनोक्रोटोफॉस, ta: மோனோகுரோட்டோபாஸ்}
  aliases: [monocil, मोनोक्रोटोफास]
  status: restricted
  sources: [cibrc_banned]
- code: oxyfluorfen
  name: {en: oxyfluorfen, hi: ऑक्सीफ्लोरफेन, ta: ஆக்ஸிஃப்ளூர்ஃபென்}
  status: restricted
  crop_codes: [potato, groundnut]
  sources: [cibrc_banned]
- code: quinalphos
  name: {en: quinalphos, hi: क्विनालफॉस, ta: குயினால்பாஸ்}
  status: restricted
  crop_codes: [sorghum]
  sources: [cibrc_banned]
- code: trifluralin
  name: {en: trifluralin, hi: ट्राइफ्लूरालिन, ta: டிரைஃப்ளூராலின்}
  status: restricted
  crop_codes: [barley, rice, maize, sorghum, pearl_millet, finger_millet, cotton, sugarcane, soybean, groundnut, mustard, sunflower, sesame, castor, safflower, chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, potato, onion, tomato, brinjal, chilli, cauliflower, cabbage, cucumber, watermelon, turmeric, cassava, banana, grapes, citrus, coconut, tea, mango]
  sources: [cibrc_banned]
