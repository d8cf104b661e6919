- code: flower_drop
  name: {en: flower drop, hi: फूल झड़ना, ta: பூ உதிர்வு}
  aliases: [flower dropping, flower shedding, square drop, square dropping, फूल गिरना, फूलों का झड़ना, phool jhadna, phool girna, பூ உதிர்தல், poo uthirvu]
  group: disorder
  crop_codes: [tomato, chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, cotton, soybean, sesame, mango, citrus, grapes, fruit_vegetables, gourds, cowpea, beans, lablab, guar, papaya, guava, pomegranate, litchi, sapota, amla, ber, drumstick, apple, pear, peach, plum, apricot, custard_apple, jamun]
  prevalence: 3
  symptom_codes: [flower_drop, no_flowering]
  question:
    en: Are clean, undamaged flowers falling after heat, dry soil or heavy watering?
    hi: क्या गर्मी, सूखे या ज़्यादा पानी के बाद बिना कीड़े वाले साफ फूल गिर रहे हैं?
    ta: வெப்பம், வறட்சி அல்லது அதிக நீருக்குப் பின், சேதமில்லாத பூக்கள் உதிர்கின்றனவா?
  favouring_weather: [hot, dry]
  index_signal: ndwi_low
  practices: [even_moisture, limit_nitrogen, spare_pollinators]
  remedies:
    # 10 and 20 ppm: a stronger spray makes flowers fall.
    - ingredient: naa
      dose: {formulation: 4.5% SL, amount: 0.22, unit: ml_per_litre}
      crop_codes: [chilli, cotton]
    - ingredient: naa
      dose: {formulation: 4.5% SL, amount: 0.435, unit: ml_per_litre}
      crop_codes: [tomato, mango]
    - ingredient: borax
      dose: {amount: 1, unit: g_per_litre}
  sources: [model_written]

- code: fruit_drop
  name: {en: fruit drop, hi: फल झड़ना, ta: பிஞ்சு உதிர்வு}
  aliases: [fruit dropping, fruit shedding, boll shedding, boll drop, फलों का गिरना, टिंडे झड़ना, fal jhadna, fal girna, பிஞ்சு உதிர்தல், காய் உதிர்வு, pinju uthirvu]
  group: disorder
  crop_codes: [mango, citrus, cotton, grapes, tomato, brinjal, chilli, gourds, capsicum, papaya, guava, pomegranate, litchi, sapota, amla, ber, apple, pear, peach, plum, apricot, jackfruit, custard_apple, jamun, arecanut]
  prevalence: 3
  symptom_codes: [fruit_drop]
  question:
    en: Are the fallen fruits free of holes, spots and insects?
    hi: क्या गिरे हुए फलों में कोई छेद, दाग या कीड़ा नहीं है?
    ta: உதிர்ந்த பிஞ்சுகள் துளை, புள்ளி, பூச்சி இல்லாமல் சுத்தமாக உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndwi_low
  practices: [even_moisture, mulch_soil]
  remedies:
    # 10 and 20 ppm: a stronger spray makes flowers fall.
    - ingredient: naa
      dose: {formulation: 4.5% SL, amount: 0.22, unit: ml_per_litre}
      crop_codes: [chilli, cotton]
    - ingredient: naa
      dose: {formulation: 4.5% SL, amount: 0.435, unit: ml_per_litre}
      crop_codes: [tomato, mango]
    - ingredient: potassium_nitrate
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: coconut_button_shedding
  name: {en: button shedding, hi: छोटे नारियल झड़ना, ta: குரும்பை உதிர்தல்}
  aliases: [button dropping, nut fall, nut drop, fruit drop, flower drop, குரும்பை உதிர்வு, kurumbai uthirvu, flower dropping, fruit dropping]
  group: disorder
  crop_codes: [coconut]
  prevalence: 3
  symptom_codes: [fruit_drop, flower_drop, no_flowering]
  question:
    en: Are clean buttons falling after a dry spell or waterlogging?
    hi: क्या सूखे या जलभराव के बाद बेदाग छोटे फल गिर रहे हैं?
    ta: வறட்சி அல்லது நீர்த் தேக்கத்துக்குப் பின் சேதமில்லாத குரும்பைகள் உதிர்கின்றனவா?
  favouring_weather: [hot, dry]
  index_signal: ndwi_low
  practices: [even_moisture, balanced_fertilizer, mulch_soil]
  remedies:
    - ingredient: borax
      method: soil
      dose: {amount: 17.5, unit: kg_per_hectare, g_per_tree: 100, sources: [tnau_horticulture]}
  sources: [model_written]

- code: fruit_cracking
  name: {en: fruit cracking, hi: फल फटना, ta: காய் வெடிப்பு}
  aliases: [fruit crack, fruit splitting, फलों का फटना, fal fatna, phal phatna, பழ வெடிப்பு, kai vedippu, kaai vedippu]
  group: disorder
  crop_codes: [tomato, watermelon, citrus, mango, grapes, banana, potato, pomegranate, litchi, muskmelon, guava, apple, jackfruit]
  prevalence: 2
  symptom_codes: [fruit_cracking]
  question:
    en: Did they split after heavy watering or rain that followed a dry spell?
    hi: क्या सूखे के बाद ज़्यादा पानी या बारिश मिलने पर ये फटे?
    ta: வறட்சிக்குப் பின் அதிக நீர் அல்லது மழை கிடைத்ததும் வெடித்ததா?
  favouring_weather: [hot]
  practices: [even_moisture, mulch_soil]
  is_practice_first: true
  remedies:
    - ingredient: borax
      dose: {amount: 2, unit: g_per_litre}
    - ingredient: calcium_nitrate
      dose: {amount: 5, unit: g_per_litre}
  sources: [model_written]

- code: irregular_bearing
  name: {en: irregular bearing, hi: एक साल छोड़कर फलना, ta: ஆண்டு விட்டு ஆண்டு காய்த்தல்}
  aliases: [alternate bearing, biennial bearing, अनियमित फलन]
  group: disorder
  crop_codes: [mango, citrus, litchi]
  prevalence: 3
  symptom_codes: [no_flowering]
  question:
    en: Did the tree bear heavily last year, or has it made only new leaves?
    hi: क्या पेड़ पिछले साल बहुत फला था, या उसमें सिर्फ नई पत्तियां आई हैं?
    ta: மரம் சென்ற ஆண்டு அதிகம் காய்த்ததா, அல்லது தளிர் மட்டும் விட்டுள்ளதா?
  practices: [grow_orchard]
  is_practice_first: true
  remedies:
    - ingredient: potassium_nitrate
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: water_stress
  name: {en: water stress, hi: पानी की कमी, ta: நீர்ப் பற்றாக்குறை}
  aliases: [moisture stress, drought stress, नमी की कमी]
  group: disorder
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 2
  symptom_codes: [wilting, leaf_drying, plant_death, leaf_curl, stunting]
  question:
    en: Is the soil dry at root depth, and do the plants recover overnight?
    hi: क्या जड़ की गहराई पर मिट्टी सूखी है और पौधे रात में संभल जाते हैं?
    ta: வேர் ஆழத்தில் மண் காய்ந்து, செடிகள் இரவில் தெளிகின்றனவா?
  favouring_weather: [hot, dry]
  index_signal: ndwi_low
  practices: [even_moisture, mulch_soil]
  sources: [model_written]

- code: waterlogging
  name: {en: waterlogging, hi: जलभराव, ta: நீர்த் தேக்கம்}
  aliases: [water logging, waterlogged, जल भराव, jalbharav, நீர் தேக்கம், neer thekkam]
  group: disorder
  crop_codes: [cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 1
  symptom_codes: [yellow_leaves, wilting, root_rot, stunting]
  question:
    en: Did it start in the low parts of the field after heavy rain or irrigation?
    hi: क्या यह तेज़ बारिश या भारी सिंचाई के बाद खेत के निचले हिस्सों से शुरू हुआ?
    ta: கனமழை அல்லது அதிகப் பாசனத்துக்குப் பின் பள்ளமான பகுதியில் இது தொடங்கியதா?
  favouring_weather: [rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage]
  is_practice_first: true
  remedies:
    - ingredient: urea
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: frost_injury
  name: {en: frost injury, hi: पाले से नुकसान, ta: உறைபனிச் சேதம்}
  aliases: [frost damage, cold injury, पाला लगना, पाला लग गया, pala lag gaya]
  group: disorder
  crop_codes: [potato, mustard, tomato, brinjal, chilli, chickpea, pea, lentil, pigeon_pea, wheat, barley, banana, mango, tea, papaya, seed_spices]
  prevalence: 1
  symptom_codes: [leaf_drying, black_spots, empty_grains]
  question:
    en: Did the top leaves blacken all at once after a very cold night?
    hi: क्या बहुत ठंडी रात के बाद ऊपर की पत्तियां एक साथ झुलस गईं?
    ta: கடும் குளிர் இரவுக்குப் பின் மேல் இலைகள் ஒரே நேரத்தில் கருகியதா?
  favouring_weather: [frost]
  index_signal: ndvi_decline
  practices: [frost_irrigation]
  sources: [model_written]

- code: heat_injury
  name: {en: heat injury, hi: गर्मी से झुलसना, ta: வெயில் கருகல்}
  aliases: [sunscald, sun scald, sunburn, sun burn, लू लगना]
  group: disorder
  crop_codes: [wheat, maize, tomato, brinjal, chilli, cucumber, watermelon, banana, mango, citrus]
  prevalence: 1
  symptom_codes: [leaf_drying, fruit_spots, empty_grains]
  question:
    en: Is the damage only on the side that faces the sun, after very hot days?
    hi: क्या तेज़ गर्मी के बाद नुकसान सिर्फ धूप वाली तरफ है?
    ta: கடும் வெயிலுக்குப் பின், வெயில் படும் பக்கத்தில் மட்டும் சேதம் உள்ளதா?
  favouring_weather: [hot]
  index_signal: ndwi_low
  practices: [even_moisture, mulch_soil]
  is_practice_first: true
  remedies:
    - ingredient: potassium_nitrate
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: lodging
  name: {en: lodging, hi: फसल का गिरना, ta: பயிர் சாய்வு}
  aliases: [crop lodging, fasal girna]
  group: disorder
  crop_codes: [wheat, barley, rice, maize, sorghum, pearl_millet, finger_millet, sugarcane, mustard, banana]
  prevalence: 2
  symptom_codes: [lodging]
  question:
    en: Did healthy plants fall over after wind, rain or irrigation?
    hi: क्या स्वस्थ पौधे हवा, बारिश या सिंचाई के बाद गिरे?
    ta: நல்ல பயிர் காற்று, மழை அல்லது பாசனத்துக்குப் பின் சாய்ந்ததா?
  favouring_weather: [rainy]
  practices: [avoid_windy_irrigation, limit_nitrogen]
  sources: [model_written]

- code: salt_injury
  name: {en: salt injury, hi: खारेपन से नुकसान, ta: உப்புப் பாதிப்பு}
  aliases: [salt damage, salt burn]
  group: disorder
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 1
  symptom_codes: [tip_burn, stunting, poor_germination]
  question:
    en: Is there a white crust on the soil where the crop is poor?
    hi: जहां फसल कमज़ोर है, क्या वहां मिट्टी पर सफेद परत जमी है?
    ta: பயிர் நலிந்த இடத்தில் மண்ணின் மேல் வெள்ளை உப்புப் படிந்துள்ளதா?
  favouring_weather: [dry]
  index_signal: ndvi_patches
  practices: [leach_salts, soil_test]
  sources: [model_written]

- code: germination_failure
  name: {en: germination failure, hi: बीज न जमना, ta: விதை முளைக்காமை}
  aliases: [germination problem, अंकुरण की समस्या]
  group: disorder
  crop_codes: [wheat, rice, cotton, sugarcane, cereals, pulses, oilseeds, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops]
  prevalence: 2
  symptom_codes: [poor_germination]
  question:
    en: Was the seed old or sown deep, or did the soil dry or crust after sowing?
    hi: क्या बीज पुराना था या गहरा बोया गया, या बुवाई के बाद मिट्टी सूखी या पपड़ी जमी?
    ta: விதை பழையதா, ஆழமாக விழுந்ததா, அல்லது விதைத்த பின் மண் காய்ந்து இறுகியதா?
  index_signal: ndvi_patches
  practices: [fill_gaps]
  sources: [model_written]

- code: spray_injury
  name: {en: spray injury, hi: दवा से नुकसान, ta: மருந்துப் பாதிப்பு}
  aliases: [herbicide injury, herbicide damage, weedicide effect, phytotoxicity, दवा से फसल जल, dawa se fasal jal, களைக்கொல்லி பாதிப்பு]
  group: disorder
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 1
  symptom_codes: [leaf_drying, leaf_curl, yellow_leaves]
  question:
    en: Did it appear within a few days of a spray in this field or the next?
    hi: क्या यह इस या पड़ोस के खेत में छिड़काव के कुछ दिन के भीतर दिखा?
    ta: இந்த வயலிலோ பக்கத்து வயலிலோ மருந்து தெளித்த சில நாளில் இது தெரிந்ததா?
  index_signal: ndvi_decline
  practices: [recover_from_spray]
  sources: [model_written]
