- code: nitrogen_deficiency
  name: {en: nitrogen deficiency, hi: नाइट्रोजन की कमी, ta: தழைச்சத்துக் குறைபாடு}
  aliases: [नत्रजन की कमी, यूरिया की कमी, nitrogen ki kami, தழைச்சத்து குறைபாடு, thazhai sathu kuraipadu]
  group: deficiency
  crop_codes: [wheat, rice, cotton, sugarcane, mustard, sunflower, sesame, castor, safflower, banana, grapes, citrus, coconut, tea, mango, cereals, fruit_vegetables, gourds, cole_crops, root_crops, mint, spinach, jute, coriander, cumin, fennel, papaya]
  prevalence: 3
  symptom_codes: [yellow_leaves, stunting, few_tillers]
  question:
    en: Did the older, lower leaves turn evenly pale yellow first?
    hi: क्या नीचे की पुरानी पत्तियां सबसे पहले एक जैसी हल्की पीली हुईं?
    ta: முதிர்ந்த அடி இலைகள் முதலில் சீராக வெளிர் மஞ்சளானதா?
  index_signal: ndre_low
  practices: [give_due_urea, soil_test]
  is_practice_first: true
  remedies:
    - ingredient: urea
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: phosphorus_deficiency
  name: {en: phosphorus deficiency, hi: फॉस्फोरस की कमी, ta: மணிச்சத்துக் குறைபாடு}
  aliases: [फास्फोरस की कमी, phosphorus ki kami, மணிச்சத்து குறைபாடு]
  group: deficiency
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 1
  symptom_codes: [red_leaves, stunting]
  question:
    en: Are the plants small and dark, with a purple tint on the older leaves?
    hi: क्या पौधे छोटे और गहरे हरे हैं और पुरानी पत्तियों पर बैंगनी रंगत है?
    ta: செடி சிறுத்து அடர் பச்சையாகி, முதிர்ந்த இலைகளில் ஊதா நிறம் உள்ளதா?
  favouring_weather: [cool]
  practices: [place_phosphate, soil_test]
  is_practice_first: true
  remedies:
    - ingredient: dap
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: potassium_deficiency
  name: {en: potassium deficiency, hi: पोटाश की कमी, ta: சாம்பல் சத்துக் குறைபாடு}
  aliases: [potash deficiency, potash ki kami, பொட்டாஷ் குறைபாடு, potash kuraipadu]
  group: deficiency
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 2
  symptom_codes: [tip_burn, yellow_leaves, small_fruit]
  question:
    en: Are the edges of the older leaves yellow or scorched while the middle stays green?
    hi: क्या पुरानी पत्तियों के किनारे पीले या जले हैं और बीच का हिस्सा हरा है?
    ta: முதிர்ந்த இலையின் நடு பச்சையாக இருக்க, ஓரம் மட்டும் மஞ்சளாகிக் கருகியுள்ளதா?
  index_signal: ndre_low
  practices: [balanced_fertilizer, soil_test]
  remedies:
    - ingredient: potassium_nitrate
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: zinc_deficiency
  name: {en: zinc deficiency, hi: जिंक की कमी, ta: துத்தநாகக் குறைபாடு}
  aliases: [white bud, जस्ते की कमी, zinc ki kami, ஜிங்க் குறைபாடு, zinc kuraipadu]
  group: deficiency
  crop_codes: [cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 2
  symptom_codes: [interveinal_yellowing, stunting, small_leaves, silver_streaks]
  question:
    en: Are the plants short, with pale bands between the veins of the younger leaves?
    hi: क्या पौधे छोटे हैं और नई या बीच की पत्तियों में नसों के बीच पीली-सफेद पट्टियां हैं?
    ta: செடி குட்டையாகி, இளம் இலைகளின் நரம்புகளுக்கு இடையே வெளிர் பட்டைகள் உள்ளதா?
  index_signal: ndre_low
  practices: [lime_with_zinc, soil_test]
  remedies:
    - ingredient: zinc_sulphate
      dose: {formulation: 21% Zn, amount: 5, unit: g_per_litre}
  sources: [model_written]

- code: iron_deficiency
  name: {en: iron deficiency, hi: लोहे की कमी, ta: இரும்புச்சத்துக் குறைபாடு}
  aliases: [iron chlorosis, ferrous deficiency, आयरन की कमी, lohe ki kami, iron ki kami, இரும்புச் சத்து குறைபாடு, safeda rog, सफेदा रोग]
  group: deficiency
  crop_codes: [groundnut, sugarcane, rice, soybean, chickpea, green_gram, black_gram, sorghum, citrus, grapes, turmeric, cassava, banana, jasmine, rose, guava, papaya, pomegranate, ginger, peach]
  prevalence: 2
  symptom_codes: [yellow_leaves, interveinal_yellowing, silver_streaks]
  question:
    en: Are the newest leaves yellow or almost white while the old ones stay green?
    hi: क्या सबसे नई पत्तियां पीली या लगभग सफेद हैं और पुरानी हरी हैं?
    ta: பழைய இலைகள் பச்சையாக இருக்க, புது இலைகள் மஞ்சளாக அல்லது வெள்ளையாக உள்ளதா?
  index_signal: ndre_low
  practices: [repeat_nutrient_spray, soil_test]
  remedies:
    - ingredient: ferrous_sulphate
      dose: {amount: 5, unit: g_per_litre}
  sources: [model_written]

- code: sulphur_deficiency
  name: {en: sulphur deficiency, hi: गंधक की कमी, ta: கந்தகக் குறைபாடு}
  aliases: [sulfur deficiency, सल्फर की कमी, sulphur ki kami, gandhak ki kami]
  group: deficiency
  crop_codes: [mustard, groundnut, soybean, sunflower, sesame, wheat, onion, chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, garlic]
  prevalence: 1
  symptom_codes: [yellow_leaves, stunting]
  question:
    en: Are the young top leaves evenly pale, veins included, even after urea?
    hi: क्या यूरिया देने के बाद भी ऊपर की नई पत्तियां नसों समेत हल्की पीली हैं?
    ta: யூரியா இட்ட பின்னும் மேல் இளம் இலைகள் நரம்புடன் சேர்ந்து வெளிறியுள்ளதா?
  index_signal: ndre_low
  practices: [soil_test]
  remedies:
    - ingredient: gypsum
      method: soil
      dose: {amount: 200, unit: kg_per_hectare}
  sources: [model_written]

- code: magnesium_deficiency
  name: {en: magnesium deficiency, hi: मैग्नीशियम की कमी, ta: மெக்னீசியம் குறைபாடு}
  aliases: [magnesium ki kami]
  group: deficiency
  crop_codes: [coconut, banana, grapes, citrus, tomato, potato, tea, arecanut]
  prevalence: 1
  symptom_codes: [interveinal_yellowing, red_leaves]
  question:
    en: Are only the older leaves yellow between veins that stay green?
    hi: क्या सिर्फ पुरानी पत्तियां हरी नसों के बीच पीली हैं?
    ta: முதிர்ந்த இலைகளில் மட்டும் பச்சை நரம்புகளுக்கு இடையே மஞ்சளாக உள்ளதா?
  index_signal: ndre_low
  practices: [repeat_nutrient_spray, soil_test]
  remedies:
    - ingredient: magnesium_sulphate
      dose: {amount: 5, unit: g_per_litre}
  sources: [model_written]

- code: boron_deficiency
  name: {en: boron deficiency, hi: बोरॉन की कमी, ta: போரான் குறைபாடு}
  aliases: [browning of curd, बोरान की कमी, boron ki kami, boron kuraipadu]
  group: deficiency
  crop_codes: [cabbage, sunflower, mustard, groundnut, coconut, tomato, banana, mango, grapes, pomegranate, papaya, guava, apple, litchi, amla, cotton, okra, gourds, cole_crops, beetroot]
  prevalence: 1
  symptom_codes: [small_fruit, empty_grains, fruit_cracking, small_leaves]
  question:
    en: Is the new growth brittle and misshapen, with hollow stems or poorly filled fruit or seed?
    hi: क्या नई बढ़वार कड़क और टेढ़ी है, और तना खोखला या फल-दाने अधभरे हैं?
    ta: புது வளர்ச்சி உருமாறி, தண்டு கூடாக அல்லது காய், விதை சரியாகப் பிடிக்காமல் உள்ளதா?
  favouring_weather: [dry]
  practices: [even_moisture, soil_test]
  remedies:
    - ingredient: borax
      dose: {amount: 2, unit: g_per_litre}
  sources: [model_written]
