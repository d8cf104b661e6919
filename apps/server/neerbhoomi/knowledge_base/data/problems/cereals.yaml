- code: wheat_yellow_rust
  name: {en: yellow rust, hi: पीला रतुआ, ta: மஞ்சள் துரு நோய்}
  aliases: [stripe rust, rust, रतुआ, पीली रोली, गेरुआ, पीली कुंगी, peela ratua, pila ratua, ratua, gerua, துரு நோய், thuru noi, gerui, kungi, tambera, गेरुई, pili kungi, pili roli, roli]
  group: fungus
  crop_codes: [wheat, barley]
  prevalence: 3
  symptom_codes: [rust_powder, yellow_leaves]
  question:
    en: Does yellow powder come off on your finger from stripes on the leaf?
    hi: क्या पत्ती की धारियों से उंगली पर हल्दी जैसा पाउडर लगता है?
    ta: இலையின் கோடுகளைத் தொட்டால் விரலில் மஞ்சள் பொடி ஒட்டுகிறதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_patches
  practices: [scout_patches, limit_nitrogen, resistant_variety]
  sources: [cibrc_fungicides, pau_rabi, model_written]

- code: wheat_brown_rust
  name: {en: brown rust, hi: भूरा रतुआ, ta: பழுப்புத் துரு நோய்}
  aliases: [leaf rust, black rust, stem rust, काला रतुआ, भूरी रोली, bhura ratua, kala ratua]
  group: fungus
  crop_codes: [wheat]
  prevalence: 2
  symptom_codes: [rust_powder, brown_spots]
  question:
    en: Are round orange-brown powdery dots scattered over the leaf, not in stripes?
    hi: क्या पत्ती पर नारंगी-भूरे चूर्ण के गोल दाने धारियों में नहीं, बिखरे हुए हैं?
    ta: இலையில் ஆரஞ்சுப் பழுப்புப் பொடிப் புள்ளிகள் கோடாக இல்லாமல் சிதறி உள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [scout_patches, resistant_variety]
  sources: [cibrc_fungicides, pau_rabi, model_written]

- code: wheat_aphid
  name: {en: aphid, hi: माहू, ta: அசுவினி}
  aliases: [aphids, afid, माहो, मोयला, चेपा, एफिड, mahu, mahoo, maho, moyla, chepa, அசுவிணி, அஸ்வினி, asuvini, aswini, moila, mowa, mahun, tela, तेला]
  group: sucking_pest
  crop_codes: [wheat, barley]
  prevalence: 3
  symptom_codes: [green_insects, dark_insects, sticky_leaves, yellow_leaves]
  question:
    en: Are there five or more small green or black insects on each ear or shoot?
    hi: क्या हर बाली या कल्ले पर पांच या ज़्यादा छोटे हरे या काले कीड़े हैं?
    ta: ஒவ்வொரு கதிரிலும் ஐந்துக்கு மேல் சிறு பச்சை அல்லது கரும்பூச்சிகள் உள்ளதா?
  favouring_weather: [cool]
  practices: [spare_predators, limit_nitrogen]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, pau_rabi, model_written]

- code: wheat_loose_smut
  name: {en: loose smut, hi: कंडुआ रोग, ta: கரிப்பூட்டை நோய்}
  aliases: [smut, covered smut, कंडुआ, कंडवा, कांगियारी, kandua, kangiyari, கரிப்பூட்டை, karipoottai]
  group: fungus
  crop_codes: [wheat, barley]
  prevalence: 2
  symptom_codes: [black_powder, empty_grains]
  question:
    en: Has the whole ear turned into black powder?
    hi: क्या पूरी बाली काले चूर्ण में बदल गई है?
    ta: கதிர் முழுவதும் கருப்புப் பொடியாக மாறியுள்ளதா?
  practices: [bag_diseased_ears, clean_seed]
  is_practice_first: true
  sources: [cibrc_fungicides, model_written]

- code: wheat_karnal_bunt
  name: {en: Karnal bunt, hi: करनाल बंट, ta: கர்னால் பன்ட் நோய்}
  aliases: [bunt]
  group: fungus
  crop_codes: [wheat]
  prevalence: 1
  symptom_codes: [discoloured_grain, black_powder]
  question:
    en: Are a few grains partly black inside, with a fishy smell?
    hi: क्या कुछ दाने अंदर से थोड़े काले हैं और उनमें सड़ी मछली जैसी गंध है?
    ta: சில மணிகள் உள்ளே கருத்து, மீன் வாடை வீசுகிறதா?
  favouring_weather: [cool, rainy]
  practices: [clean_seed, limit_nitrogen]
  sources: [cibrc_fungicides, pau_rabi, model_written]

- code: wheat_leaf_blight
  name: {en: leaf blight, hi: पत्ती झुलसा, ta: இலைக் கருகல்}
  aliases: [spot blotch, leaf spot, blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [wheat, barley]
  prevalence: 1
  symptom_codes: [brown_spots, leaf_drying]
  question:
    en: Are oval brown spots joining up and drying the leaf, with no powder on them?
    hi: क्या अंडाकार भूरे धब्बे मिलकर पत्ती सुखा रहे हैं और उन पर पाउडर नहीं है?
    ta: பொடி இல்லாத பழுப்புப் புள்ளிகள் ஒன்றுசேர்ந்து இலையைக் காயவைக்கின்றனவா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [balanced_fertilizer, clean_seed]
  remedies:
    - {ingredient: pseudomonas, crop_codes: [barley]}
  sources: [cibrc_fungicides, model_written]

- code: wheat_manganese_deficiency
  name: {en: manganese deficiency, hi: मैंगनीज़ की कमी, ta: மாங்கனீசு குறைபாடு}
  aliases: [मैंगनीज की कमी, manganese ki kami]
  group: deficiency
  crop_codes: [wheat]
  prevalence: 1
  symptom_codes: [interveinal_yellowing, brown_spots, stunting]
  question:
    en: Did grey or pinkish flecks appear between the veins after the first irrigation on light soil?
    hi: क्या हल्की मिट्टी में पहली सिंचाई के बाद नसों के बीच स्लेटी या गुलाबी चित्तियां आईं?
    ta: மணற்பாங்கான மண்ணில் முதல் பாசனத்துக்குப் பின் நரம்புகளுக்கு இடையே சாம்பல் புள்ளிகள் வந்ததா?
  index_signal: ndre_low
  practices: [repeat_nutrient_spray, soil_test]
  remedies:
    - ingredient: manganese_sulphate
      dose: {amount: 5, unit: g_per_litre}
  sources: [model_written]

- code: pink_stem_borer
  name: {en: pink stem borer, hi: गुलाबी तना छेदक, ta: இளஞ்சிவப்புத் தண்டு துளைப்பான்}
  aliases: [गुलाबी सुंडी, gulabi sundi, stem borer, stemborer, तना छेदक, तना बेधक, tana chedak, tana chhedak, தண்டு துளைப்பான், தண்டுப் புழு, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: borer
  secondary_group: caterpillar
  crop_codes: [wheat, finger_millet, maize]
  prevalence: 1
  symptom_codes: [dead_heart, white_ears, stem_holes]
  question:
    en: Is there a pink caterpillar inside the dried shoot?
    hi: क्या सूखे कल्ले के अंदर गुलाबी सुंडी है?
    ta: காய்ந்த குருத்தின் உள்ளே இளஞ்சிவப்புப் புழு உள்ளதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_dead_hearts, clear_residue]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: armyworm
  name: {en: armyworm, hi: सैनिक कीट, ta: படைப்புழு}
  aliases: [army worm, ear cutting caterpillar, swarming caterpillar, फौजी कीट, sainik keet, padai puzhu]
  group: caterpillar
  crop_codes: [wheat, barley, rice]
  prevalence: 2
  symptom_codes: [leaf_holes, cut_plants]
  question:
    en: Are caterpillars eating the leaves and ears at night and hiding at the base by day?
    hi: क्या इल्लियां रात में पत्ते और बालियां खाती हैं और दिन में जड़ के पास छिपती हैं?
    ta: புழுக்கள் இரவில் இலையையும் கதிரையும் தின்று, பகலில் தூரில் ஒளிகின்றனவா?
  index_signal: ndvi_decline
  practices: [bird_perches, handpick_larvae]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [model_written]

- code: fall_armyworm
  name: {en: fall armyworm, hi: फॉल आर्मीवर्म, ta: படைப்புழு}
  aliases: [fall army worm, armyworm, army worm, faw, सैनिक कीट, आर्मी वर्म, sainik keet, அமெரிக்கன் படைப்புழு, படைப் புழு, padai puzhu, padaipulu, cob borer, leaf eating caterpillar, whorl worm]
  group: caterpillar
  crop_codes: [maize, sorghum]
  prevalence: 3
  symptom_codes: [whorl_damage, leaf_holes, fruit_holes]
  question:
    en: Is the whorl ragged and full of droppings like sawdust?
    hi: क्या पोंगा कटा-फटा है और उसमें बुरादे जैसा मल भरा है?
    ta: குருத்து கிழிந்து, மரத்தூள் போன்ற கழிவு நிறைந்துள்ளதா?
  favouring_weather: [warm]
  index_signal: ndvi_decline
  practices: [sand_in_whorl, pheromone_traps, bird_perches]
  remedies:
    - {ingredient: neem}
    - {ingredient: metarhizium}
  sources: [cibrc_insecticides, pau_kharif, tnau_agriculture, model_written]

- code: maize_stem_borer
  name: {en: stem borer, hi: तना छेदक, ta: தண்டு துளைப்பான்}
  aliases: [stemborer, तना बेधक, tana chedak, tana chhedak, தண்டுப் புழு, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak, shoot borer]
  group: borer
  secondary_group: caterpillar
  crop_codes: [maize, sorghum, pearl_millet]
  prevalence: 3
  symptom_codes: [dead_heart, stem_holes, leaf_holes]
  question:
    en: Do new leaves show rows of pinholes, with the central shoot drying?
    hi: क्या नई पत्तियों में कतार में बारीक छेद हैं और बीच की गोभ सूख रही है?
    ta: புது இலைகளில் வரிசையாகச் சிறு துளைகள் இருந்து, நடுக்குருத்து காய்கிறதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_dead_hearts, trichogramma, clear_residue]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, pau_kharif, model_written]

- code: shoot_fly
  name: {en: shoot fly, hi: तना मक्खी, ta: குருத்து ஈ}
  aliases: [shootfly, प्ररोह मक्खी, tana makkhi, kuruthu ee]
  group: fly
  crop_codes: [sorghum, pearl_millet, maize, wheat, small_millets]
  prevalence: 2
  occasional_crop_codes: [wheat]
  symptom_codes: [dead_heart, seedling_death]
  question:
    en: Did the central leaf dry in the first month, and does it smell rotten when pulled out?
    hi: क्या पहले महीने में बीच की पत्ती सूखी और खींचने पर उसमें सड़ी गंध आती है?
    ta: முதல் மாதத்தில் நடுக்குருத்து காய்ந்து, இழுத்தால் அழுகிய வாடை வருகிறதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_dead_hearts, sow_on_time]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: maize_leaf_blight
  name: {en: leaf blight, hi: पत्ती झुलसा, ta: இலைக் கருகல்}
  aliases: [turcicum blight, maydis blight, leaf spot, blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [maize, sorghum, napier]
  prevalence: 2
  symptom_codes: [brown_spots, leaf_drying, spindle_spots]
  question:
    en: Are there long, cigar-shaped tan patches on the lower leaves?
    hi: क्या नीचे की पत्तियों पर नाव जैसे लंबे भूरे धब्बे हैं?
    ta: அடி இலைகளில் நீளமான சுருட்டு வடிவப் பழுப்புத் திட்டுகள் உள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, clear_residue, resistant_variety]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: maize_stalk_rot
  name: {en: stalk rot, hi: तना सड़न, ta: தண்டு அழுகல்}
  aliases: [stem rot, charcoal rot, wilt, तना गलन, tana sadan, tana galan, thandu azhugal]
  group: fungus
  crop_codes: [maize, sorghum]
  prevalence: 1
  symptom_codes: [stem_rot, lodging, wilting, plant_death]
  question:
    en: Is the lower stalk soft or hollow, so that the plant topples?
    hi: क्या तने का निचला हिस्सा नरम या खोखला है और पौधा गिर जाता है?
    ta: அடித்தண்டு மென்மையாகி அல்லது கூடாகிச் செடி சாய்கிறதா?
  favouring_weather: [hot]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, even_moisture, balanced_fertilizer]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: millet_downy_mildew
  name: {en: downy mildew, hi: हरित बाली रोग, ta: அடிச்சாம்பல் நோய்}
  aliases: [green ear, जोगिया, तुलासिता, डाउनी मिल्ड्यू, jogiya, பசுங்கதிர் நோய், adi sambal noi]
  group: fungus
  crop_codes: [pearl_millet, sorghum, maize]
  prevalence: 2
  leading_crop_codes: [pearl_millet]
  symptom_codes: [mould_growth, malformed_flowers, yellow_leaves, silver_streaks]
  question:
    en: Do the leaves have pale stripes with white down beneath, or has the ear turned leafy?
    hi: क्या पत्तियों पर पीली धारियां और नीचे सफेद रोएं हैं, या बाली पत्तियों जैसी हो गई है?
    ta: இலையில் வெளிர் கோடுகளும் அடியில் வெண்பூசணமும் உள்ளதா, அல்லது கதிர் இலை போல மாறியுள்ளதா?
  favouring_weather: [humid, rainy]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, resistant_variety]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: millet_ergot
  name: {en: ergot, hi: अरगट रोग, ta: தேன் ஒழுகல் நோய்}
  aliases: [sugary disease, अरगट, गूंदिया, argat]
  group: fungus
  crop_codes: [pearl_millet, sorghum]
  prevalence: 1
  symptom_codes: [sticky_leaves, discoloured_grain, gum_oozing]
  question:
    en: Are sticky pinkish drops oozing from the ear?
    hi: क्या बाली से शहद जैसी चिपचिपी गुलाबी बूंदें निकल रही हैं?
    ta: கதிரிலிருந்து தேன் போன்ற பிசுபிசுப்பான துளிகள் வடிகிறதா?
  favouring_weather: [humid, rainy]
  practices: [bag_diseased_ears, keep_from_food, float_seed]
  sources: [model_written]

- code: millet_smut
  name: {en: grain smut, hi: कंडुआ रोग, ta: கரிப்பூட்டை நோய்}
  aliases: [smut, head smut, कंडुआ, kandua, கரிப்பூட்டை]
  group: fungus
  crop_codes: [sorghum, pearl_millet]
  prevalence: 1
  symptom_codes: [black_powder, discoloured_grain]
  question:
    en: Are some grains swollen into sacs of black powder?
    hi: क्या कुछ दाने फूलकर काले चूर्ण की थैली बन गए हैं?
    ta: சில மணிகள் பருத்துக் கருப்புப் பொடி நிறைந்துள்ளதா?
  favouring_weather: [humid]
  practices: [bag_diseased_ears, clean_seed]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: seed_treatment}
  sources: [cibrc_fungicides, model_written]
