- code: gram_pod_borer
  name: {en: pod borer, hi: फली छेदक, ta: காய்த் துளைப்பான்}
  aliases: [gram pod borer, helicoverpa, heliothis, घेंटी छेदक, podborer, फली बेधक, फली की इल्ली, fali chedak, phali chhedak, காய்ப்புழு, காய் துளைப்பான், kai puzhu, kai thulaippan, kaai puzhu, kaai thulaippan, ghenti illi, fali bhedak, fali bedhak, fruit borer, chane ki illi]
  group: caterpillar
  secondary_group: borer
  crop_codes: [chickpea, pigeon_pea, pea, lentil, soybean, green_gram, black_gram, groundnut, fenugreek, berseem, lucerne, grass_pea, kidney_bean]
  prevalence: 3
  occasional_crop_codes: [green_gram, black_gram, groundnut, fenugreek]
  symptom_codes: [fruit_holes, leaf_holes, empty_grains]
  question:
    en: Do the pods have round holes, with a caterpillar feeding half inside?
    hi: क्या फलियों में गोल छेद हैं और इल्ली आधी अंदर घुसकर खा रही है?
    ta: காயில் வட்டத் துளை இருந்து, புழு பாதி உடலை உள்ளே விட்டுத் தின்கிறதா?
  practices: [bird_perches, pheromone_traps, handpick_larvae]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: helicoverpa_npv}
    - {ingredient: neem}
  sources: [cibrc_insecticides, pau_rabi, tnau_agriculture, model_written]

- code: spotted_pod_borer
  name: {en: spotted pod borer, hi: चित्तीदार फली छेदक, ta: புள்ளிக் காய்ப்புழு}
  aliases: [maruca, pod borer, फली छेदक, காய்த் துளைப்பான், பூப் புழு, podborer, फली बेधक, फली की इल्ली, fali chedak, phali chhedak, காய்ப்புழு, காய் துளைப்பான், kai puzhu, kai thulaippan, kaai puzhu, kaai thulaippan, fruit borer]
  group: caterpillar
  secondary_group: borer
  crop_codes: [green_gram, black_gram, pigeon_pea, cowpea, beans, lablab]
  prevalence: 2
  leading_crop_codes: [green_gram, black_gram, cowpea, lablab]
  symptom_codes: [fruit_holes, webbing, flower_drop, folded_leaves]
  question:
    en: Are flowers and pods webbed together, with a spotted caterpillar inside?
    hi: क्या फूल और फलियां जाले से जुड़े हैं और अंदर चित्तीदार इल्ली है?
    ta: பூக்களும் காய்களும் வலையால் பின்னப்பட்டு, உள்ளே புள்ளிப் புழு உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_infested_parts, bird_perches]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: pigeon_pea_pod_fly
  name: {en: pod fly, hi: फली मक्खी, ta: காய் ஈ}
  aliases: [podfly, fali makkhi, kai ee]
  group: fly
  crop_codes: [pigeon_pea]
  prevalence: 2
  symptom_codes: [empty_grains, fruit_holes]
  question:
    en: Do the pods look sound but hold tunnelled seeds and small white maggots?
    hi: क्या फलियां बाहर से ठीक हैं पर अंदर दाने कटे हैं और छोटे सफेद कीड़े हैं?
    ta: காய் வெளியே நன்றாக இருந்தும், உள்ளே விதை குடையப்பட்டு வெள்ளைப் புழு உள்ளதா?
  favouring_weather: [cool]
  practices: [sow_on_time, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: pulse_wilt
  name: {en: wilt, hi: उकठा रोग, ta: வாடல் நோய்}
  aliases: [fusarium wilt, wilt disease, उकठा, उखटा, उखेड़ा, विल्ट, uktha, ukhta, ukta, வாடல், vadal noi, vaadal, ukatha, ukhtha, ukheda, ugra rog]
  group: fungus
  crop_codes: [chickpea, pigeon_pea, lentil, pea]
  prevalence: 3
  symptom_codes: [wilting, plant_death, yellow_leaves]
  question:
    en: When you split the root of a wilted plant, is there a dark streak inside?
    hi: मुरझाए पौधे की जड़ चीरने पर क्या अंदर काली-भूरी धारी दिखती है?
    ta: வாடிய செடியின் வேரைப் பிளந்தால் உள்ளே கரும்பழுப்புக் கோடு தெரிகிறதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, rotate_crops, resistant_variety]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
    - {ingredient: trichoderma, method: seed_treatment}
  sources: [model_written]

- code: chickpea_blight
  name: {en: Ascochyta blight, hi: चने का झुलसा, ta: அஸ்கோகைட்டா கருகல்}
  aliases: [grey mould, botrytis, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [chickpea]
  prevalence: 1
  symptom_codes: [brown_spots, leaf_drying, fruit_spots, flower_drop]
  question:
    en: After cool rain, did round brown spots with black dots appear on leaves and pods?
    hi: क्या ठंडी बारिश के बाद पत्तियों और घेंटियों पर काले बिंदु वाले गोल भूरे धब्बे आए?
    ta: குளிர் மழைக்குப் பின் இலையிலும் காயிலும் கரும்புள்ளியுடன் வட்டப் பழுப்புத் திட்டுகள் வந்ததா?
  favouring_weather: [cool, rainy]
  index_signal: ndvi_patches
  practices: [keep_leaves_dry, remove_sick_plants, clean_seed]
  remedies:
    - {ingredient: pseudomonas}
    - {ingredient: trichoderma, method: seed_treatment}
  sources: [model_written]

- code: yellow_mosaic
  name: {en: yellow mosaic, hi: पीला मोज़ेक, ta: மஞ்சள் தேமல் நோய்}
  aliases: [yellow mosaic virus, yellow vein mosaic, ymv, पीला मोजेक, पीलिया, peela mosaic, pila mojek, மஞ்சள் தேமல், manjal themal, mosaic, mosiac, मोज़ेक, मोजेक, தேமல், themal]
  group: virus
  crop_codes: [green_gram, black_gram, soybean, cowpea, moth_bean, horse_gram, beans, kidney_bean, lablab]
  prevalence: 3
  symptom_codes: [yellow_leaves, mosaic, stunting, white_insects]
  question:
    en: Do the leaves have bright yellow patches mixed with green?
    hi: क्या पत्तियों पर हरे के बीच चटक पीले चकत्ते हैं?
    ta: இலையில் பச்சையும் பளிச்சென்ற மஞ்சளும் திட்டுத் திட்டாக உள்ளதா?
  favouring_weather: [warm]
  index_signal: ndre_low
  practices: [remove_virus_plants, yellow_traps, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: pigeon_pea_sterility_mosaic
  name: {en: sterility mosaic, hi: बांझ रोग, ta: மலட்டுத் தேமல் நோய்}
  aliases: [banjh rog, mosaic, mosiac, मोज़ेक, मोजेक, தேமல், themal]
  group: virus
  crop_codes: [pigeon_pea]
  prevalence: 2
  symptom_codes: [no_flowering, small_leaves, mosaic]
  question:
    en: Are the plants bushy and pale, with small leaves and no flowers?
    hi: क्या पौधे झाड़ी जैसे और हल्के हरे हैं, पत्ते छोटे हैं और फूल नहीं आए?
    ta: செடி புதர் போல வெளிறி, இலை சிறுத்து, பூக்காமல் உள்ளதா?
  practices: [remove_virus_plants, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: pulse_leaf_crinkle
  name: {en: leaf crinkle, hi: पत्ती सिकुड़न रोग, ta: இலை நெளிவு நோய்}
  aliases: [இலைச் சுருக்கம், leaf curl, leafcurl, पत्ती मरोड़, पत्ता मरोड़, मरोड़िया, पर्ण कुंचन, लीफ कर्ल, patti marod, patta marod, marodiya, இலை சுருட்டல், இலைச்சுருள், ilai suruttal]
  group: virus
  crop_codes: [green_gram, black_gram]
  prevalence: 1
  symptom_codes: [leaf_curl, stunting, no_flowering]
  question:
    en: Are the young leaves enlarged, thick and crinkled?
    hi: क्या नई पत्तियां बड़ी, मोटी और झुर्रीदार हैं?
    ta: இளம் இலைகள் பெரிதாகி, தடித்து, சுருக்கத்துடன் உள்ளதா?
  practices: [remove_virus_plants, clean_seed]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: pulse_leaf_spot
  name: {en: leaf spot, hi: पत्ती धब्बा रोग, ta: இலைப்புள்ளி நோய்}
  aliases: [cercospora, anthracnose, pod blight, web blight, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [green_gram, black_gram, soybean, cowpea, pea, beans, kidney_bean, lablab, moth_bean, lentil, fenugreek]
  prevalence: 2
  occasional_crop_codes: [pea, lentil, fenugreek]
  symptom_codes: [brown_spots, black_spots, fruit_spots, leaf_drying]
  question:
    en: Do leaves or pods have spots with pale centres and reddish-brown edges?
    hi: क्या पत्तियों या फलियों पर हल्के बीच और लाल-भूरे किनारे वाले धब्बे हैं?
    ta: இலை அல்லது காயில் வெளிர் மையமும் செம்பழுப்பு ஓரமும் கொண்ட புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, clean_seed, clear_residue]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: pulse_rust
  name: {en: rust, hi: रतुआ, ta: துரு நோய்}
  aliases: [गेरुआ, रोली, रस्ट, ratua, gerua, thuru noi, gerui, kungi, tambera, गेरुई]
  group: fungus
  crop_codes: [soybean, pea, lentil, green_gram, black_gram, beans, cowpea, linseed, sugarcane, maize, sorghum, pearl_millet, coffee, lucerne, fig]
  prevalence: 2
  occasional_crop_codes: [green_gram, black_gram, sugarcane, maize, sorghum]
  symptom_codes: [rust_powder, brown_spots, leaf_drop]
  question:
    en: Are there rusty, powdery dots under the leaves?
    hi: क्या पत्तियों के नीचे जंग जैसे चूर्ण वाले दाने हैं?
    ta: இலையின் அடியில் துரு போன்ற பொடிப் புள்ளிகள் உள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [scout_patches, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_fungicides, model_written]

- code: soybean_girdle_beetle
  name: {en: girdle beetle, hi: चक्र भृंग, ta: வளைய வண்டு}
  aliases: [gardal beetle, गर्डल बीटल, रिंग कटर, ring cutter, chakra bhring]
  group: beetle
  secondary_group: borer
  crop_codes: [soybean]
  prevalence: 3
  symptom_codes: [wilting, stem_holes, cut_plants, leaf_drying]
  question:
    en: Are there two ring cuts on the stem, with the part above them drooping?
    hi: क्या तने पर दो छल्ले जैसे कट हैं और उनके ऊपर का हिस्सा लटक गया है?
    ta: தண்டில் இரண்டு வளைய வெட்டுகள் இருந்து, அதற்கு மேல் பகுதி வாடியுள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_infested_parts, summer_ploughing]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: stem_fly
  name: {en: stem fly, hi: तना मक्खी, ta: தண்டு ஈ}
  aliases: [stemfly, tana makkhi, thandu ee, stem borer]
  group: fly
  secondary_group: borer
  crop_codes: [soybean, green_gram, black_gram, pea, beans, cowpea]
  prevalence: 2
  symptom_codes: [stem_holes, wilting, yellow_leaves, seedling_death]
  question:
    en: When you split the stem, is there a reddish tunnel with a tiny maggot?
    hi: तना चीरने पर क्या अंदर लाल सुरंग और छोटा कीड़ा है?
    ta: தண்டைப் பிளந்தால் சிவந்த குடைவும் சிறு புழுவும் உள்ளதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, sow_on_time]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: semilooper
  name: {en: semilooper, hi: सेमीलूपर इल्ली, ta: காவடிப் புழு}
  aliases: [semi looper, green semilooper, अर्धकुंडलक इल्ली, सेमीलूपर, kavadi puzhu, looper, semiloopar, semilopper, kubdi illi, ardh kundalak]
  group: caterpillar
  crop_codes: [soybean, castor, green_gram, black_gram, chickpea, jute, tea, cabbage]
  prevalence: 3
  occasional_crop_codes: [chickpea, green_gram, black_gram, cabbage]
  symptom_codes: [leaf_holes, flower_drop]
  question:
    en: Do the caterpillars arch their backs as they walk?
    hi: क्या इल्लियां कूबड़ बनाकर चलती हैं?
    ta: புழுக்கள் முதுகை வளைத்து வளைத்து நகர்கின்றனவா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [bird_perches, handpick_larvae]
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [cibrc_insecticides, model_written]

- code: pod_bug
  name: {en: pod bug, hi: फली चूसक बग, ta: காய் நாவாய்ப் பூச்சி}
  aliases: [pod sucking bug, நாவாய்ப் பூச்சி, navai poochi]
  group: sucking_pest
  crop_codes: [green_gram, black_gram, pigeon_pea, cowpea, lablab]
  prevalence: 1
  symptom_codes: [empty_grains, dark_insects, fruit_spots]
  question:
    en: Are brown or green bugs sitting on pods whose seeds are shrivelled?
    hi: क्या फलियों पर भूरे या हरे बग बैठे हैं और दाने सिकुड़े हैं?
    ta: காய்களில் நாவாய்ப் பூச்சிகள் இருந்து, விதைகள் சுருங்கியுள்ளதா?
  favouring_weather: [warm]
  practices: [handpick_adults]
  remedies:
    - {ingredient: neem}
  sources: [model_written]
