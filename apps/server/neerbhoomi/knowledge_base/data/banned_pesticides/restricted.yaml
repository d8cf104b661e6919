- code: aluminium_phosphide
  name: {en: aluminium phosphide, hi: एल्युमिनियम फॉस्फाइड, ta: அலுமினியம் பாஸ்பைடு}
  aliases: [celphos, sulphas, सल्फास, செல்பாஸ்]
  brands: [salfas, sulfas, selphos, quickphos, phostoxin, सेल्फॉस, सलफास, சல்பாஸ், cellphos, celfos, सेलफास, क्विकफॉस, செல்ஃபாஸ்]
  status: restricted
  sources: [cibrc_banned]
- code: captafol
  name: {en: captafol, hi: कैप्टाफॉल, ta: கேப்டாஃபால்}
  status: restricted
  sources: [cibrc_banned]
- code: carbofuran
  name: {en: carbofuran, hi: कार्बोफ्यूरान, ta: கார்போஃப்யூரான்}
  aliases: [furadan, फ्यूराडान, பியூரடான்]
  brands: [फुराडान, ஃப்யூரடான், ஃபுரடான், furadon, फ्यूराडॉन, பியூராடான், ப்யூரடான்]
  status: restricted
  sources: [cibrc_banned]
- code: chlorpyrifos
  name: {en: chlorpyrifos, hi: क्लोरपायरीफॉस, ta: குளோர்பைரிபாஸ்}
  aliases: [chlorpyriphos]
  status: restricted
  crop_codes: [ber, citrus, tobacco]
  sources: [cibrc_banned]
- code: dazomet
  name: {en: dazomet, hi: डैज़ोमेट, ta: டாசோமெட்}
  status: restricted
  crop_codes: [tea]
  sources: [cibrc_banned]
- code: ddt
  name: {en: DDT, hi: डीडीटी, ta: டிடிடி}
  brands: [d d t, डी डी टी, டி டி டி]
  status: restricted
  sources: [cibrc_banned]
- code: dimethoate
  name: {en: dimethoate, hi: डाइमेथोएट, ta: டைமெத்தோயேட்}
  aliases: [rogor, रोगोर, ரோகார்]
  status: restricted
  # The order names no crops, only "fruits and vegetables that are consumed as raw food items".
  crop_codes: [mango, banana, grapes, citrus, watermelon, muskmelon, guava, papaya, pomegranate, litchi, sapota, amla, ber, apple, pear, peach, plum, pineapple, strawberry, custard_apple, dragon_fruit, jackfruit, jamun, fig, date_palm, cucumber, tomato, onion, cabbage, chilli, capsicum, pea, carrot, radish, turnip, beetroot, coriander, mint]
  sources: [cibrc_banned]
- code: fenitrothion
  name: {en: fenitrothion, hi: फेनिट्रोथियान, ta: ஃபெனிட்ரோதியான்}
  status: restricted
  sources: [cibrc_banned]
- code: malathion
  name: {en: malathion, hi: मैलाथियान, ta: மாலத்தியான்}
  status: restricted
  crop_codes: [sorghum, pea, soybean, castor, sunflower, okra, brinjal, cauliflower, radish, turnip, tomato, apple, mango, grapes]
  sources: [cibrc_banned]
- code: mancozeb
  name: {en: mancozeb, hi: मैंकोज़ेब, ta: மேன்கோசெப்}
  status: restricted
  crop_codes: [guava, sorghum, cassava]
  sources: [cibrc_banned]
- code: methyl_bromide
  name: {en: methyl bromide, hi: मिथाइल ब्रोमाइड, ta: மெத்தில் புரோமைடு}
  status: restricted
  sources: [cibrc_banned]
- code: monocrotophos
  name: {en: monocrotophos, hi: मोनोक्रोटोफॉस, ta: மோனோகுரோட்டோபாஸ்}
  aliases: [monocil, मोनोक्रोटोफास]
  brands: [mono, monocroto, nuvacron, monostar, मोनो, मोनोसिल, மோனோ, மோனோசில், मोनोक्रोटो, मोनोस्टार, न्यूवाक्रॉन, மோனோகுரோட்டோ, நுவாக்ரான், மோனோஸ்டார்]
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
  crop_codes: [jute, cardamom, sorghum]
  sources: [cibrc_banned]
- code: trifluralin
  name: {en: trifluralin, hi: ट्राइफ्लूरालिन, ta: டிரைஃப்ளூராலின்}
  status: restricted
  crop_codes: [barley, rice, maize, sorghum, pearl_millet, finger_millet, cotton, sugarcane, soybean, groundnut, mustard, sunflower, sesame, castor, safflower, chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, potato, onion, tomato, brinjal, chilli, cauliflower, cabbage, cucumber, watermelon, turmeric, cassava, banana, grapes, citrus, coconut, tea, mango]
  sources: [cibrc_banned]
- code: streptocycline
  name: {en: streptocycline, hi: स्ट्रेप्टोसाइक्लिन, ta: ஸ்ட்ரெப்டோசைக்ளின்}
  aliases: [streptomycin, tetracycline]
  brands: [plantomycin, agrimycin, paushamycin, strepto, स्ट्रेप्टो, प्लांटोमाइसिन, பிளான்டோமைசின், k cycline]
  # The register of 31 March 2026 still lists its uses.
  status: antibiotic
  sources: [antibiotic_draft_order]
