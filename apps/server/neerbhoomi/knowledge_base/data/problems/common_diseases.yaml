- code: root_rot
  name: {en: root rot, hi: जड़ सड़न, ta: வேர் அழுகல்}
  aliases: [dry root rot, charcoal rot, rootrot, जड़ गलन, jad galan, jad sadan, வேரழுகல், ver azhugal, ver alugal]
  group: fungus
  crop_codes: [chickpea, cotton, wheat, pulses, oilseeds, seed_spices, fruit_vegetables, gourds, flowers, mint, jute, tobacco, maize, barley, cole_crops, carrot, spinach, strawberry, ashwagandha, aloe_vera]
  prevalence: 2
  symptom_codes: [root_rot, plant_death, wilting, yellow_leaves]
  question:
    en: Are the roots dark and rotten, with bark that peels off?
    hi: क्या जड़ें काली और सड़ी हैं और उनकी छाल उतर जाती है?
    ta: வேர்கள் கருத்து அழுகி, பட்டை உரிந்து வருகிறதா?
  favouring_weather: [hot]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, even_moisture, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
    - {ingredient: trichoderma, method: seed_treatment, crop_codes: [pulses, oilseeds, seed_spices, cotton, wheat, okra]}
  sources: [model_written]

- code: collar_rot
  name: {en: collar rot, hi: कॉलर सड़न, ta: கழுத்து அழுகல்}
  aliases: [stem rot, कॉलर रॉट, तना सड़न, तना गलन, tana galan, தண்டு அழுகல், thandu azhugal, coller rot, colar rot, foot rot, sclerotium]
  group: fungus
  crop_codes: [groundnut, chickpea, soybean, lentil, tomato, brinjal, chilli, black_gram, green_gram, cowpea, pea, sesame, sunflower, cauliflower, potato, capsicum, okra, gourds, jasmine, tuberose, jute, yam, mint]
  prevalence: 2
  occasional_crop_codes: [gourds, jasmine, mint, potato, okra, cauliflower]
  symptom_codes: [stem_rot, seedling_death, mould_growth, plant_death]
  question:
    en: Is the stem rotting at the soil line, with white threads or black mould?
    hi: क्या तना ज़मीन के पास सड़ रहा है और उस पर सफेद धागे या काली फफूंद है?
    ta: தரைமட்டத்தில் தண்டு அழுகி, வெள்ளை இழை அல்லது கரும்பூசணம் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, improve_drainage, summer_ploughing]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
    - {ingredient: trichoderma, method: seed_treatment, crop_codes: [groundnut, chickpea, soybean, lentil]}
  sources: [cibrc_fungicides, model_written]

- code: fusarium_wilt
  name: {en: Fusarium wilt, hi: उकठा रोग, ta: வாடல் நோய்}
  aliases: [wilt, root wilt, wilt disease, उकठा, उखटा, उखेड़ा, विल्ट, uktha, ukhta, ukta, வாடல், vadal noi, vaadal, ukatha, ukhtha, ukheda, ugra rog]
  group: fungus
  crop_codes: [tomato, brinjal, chilli, cotton, castor, safflower, sugarcane, green_gram, black_gram, sesame, guava, okra, gourds, seed_spices, capsicum, pomegranate, cowpea, guar, beans, kidney_bean, linseed, marigold, chrysanthemum, gladiolus, jasmine, mint, groundnut, jute]
  prevalence: 2
  leading_crop_codes: [guava, cumin, castor]
  occasional_crop_codes: [groundnut, jute, jasmine, mint]
  symptom_codes: [wilting, yellow_leaves, plant_death]
  question:
    en: Did the plant yellow and wilt slowly, and is the stem brown inside?
    hi: क्या पौधा धीरे-धीरे पीला होकर मुरझाया और तना अंदर से भूरा है?
    ta: செடி மெதுவாக மஞ்சளாகி வாடி, தண்டின் உள்ளே பழுப்பாக உள்ளதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, contain_water, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
    - {ingredient: trichoderma, method: seed_treatment, crop_codes: [seed_spices, cotton, castor, sesame, okra, green_gram, black_gram, cowpea, guar]}
  sources: [model_written]

- code: damping_off
  name: {en: damping off, hi: आर्द्र गलन, ta: நாற்று அழுகல்}
  aliases: [dumping off, seedling rot, पौध गलन, कमर तोड़, paudh galan, நாற்றழுகல், natru azhugal]
  group: fungus
  crop_codes: [tomato, cabbage, cauliflower, onion, fruit_vegetables, gourds, broccoli, papaya, tobacco, beans, pea, marigold, spinach]
  prevalence: 2
  symptom_codes: [seedling_death, stem_rot, poor_germination]
  question:
    en: Are seedlings going soft at the soil line and falling over?
    hi: क्या पौध ज़मीन के पास से गलकर गिर रही है?
    ta: நாற்றுகள் தரைமட்டத்தில் அழுகிச் சாய்கின்றனவா?
  favouring_weather: [humid, rainy]
  practices: [raised_nursery]
  remedies:
    - {ingredient: trichoderma, method: drench}
  sources: [cibrc_fungicides, model_written]

- code: powdery_mildew
  name: {en: powdery mildew, hi: चूर्णिल आसिता, ta: சாம்பல் நோய்}
  aliases: [powdery, powder mildew, छाछिया, भभूतिया, पाउडरी मिल्ड्यू, chhachiya, bhabhutiya, sambal noi, chachya, chhachya, छाछ्या]
  group: fungus
  crop_codes: [pea, green_gram, black_gram, chilli, tomato, grapes, mustard, wheat, sesame, sunflower, okra, cowpea, guar, apple, papaya, citrus, rose, ber, gourds, seed_spices, capsicum, beans, lentil, linseed, strawberry, peach]
  prevalence: 2
  leading_crop_codes: [gourds, pea, cumin, coriander, fenugreek, ber, grapes]
  symptom_codes: [white_powder, white_spots, leaf_drop]
  question:
    en: Is there a white, flour-like coating that rubs off the leaves?
    hi: क्या पत्तियों पर आटे जैसी सफेद परत है जो रगड़ने से छूट जाती है?
    ta: இலையில் தேய்த்தால் போகும் மாவு போன்ற வெண்படலம் உள்ளதா?
  favouring_weather: [cool, dry]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, open_canopy]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_fungicides, tnau_horticulture, model_written]
