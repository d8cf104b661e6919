- code: late_blight
  name: {en: late blight, hi: पछेती झुलसा, ta: பின்பருவக் கருகல்}
  aliases: [पिछेती झुलसा, लेट ब्लाइट, pacheti jhulsa, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [potato, tomato]
  prevalence: 3
  symptom_codes: [black_spots, leaf_drying, mould_growth, brown_spots, fruit_rot]
  question:
    en: Are dark, wet-looking patches spreading fast, with white mould under the leaf in the morning?
    hi: क्या गीले-से काले धब्बे तेज़ी से फैल रहे हैं और सुबह पत्ती के नीचे सफेद फफूंद दिखती है?
    ta: ஈரமான கருந்திட்டுகள் வேகமாகப் பரவி, காலையில் இலையின் அடியில் வெண்பூசணம் தெரிகிறதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_patches
  practices: [keep_leaves_dry, remove_diseased_leaves, clean_seed]
  sources: [cibrc_fungicides, pau_vegetables, model_written]

- code: early_blight
  name: {en: early blight, hi: अगेती झुलसा, ta: முன்பருவக் கருகல்}
  aliases: [alternaria, leaf spot, अर्ली ब्लाइट, ageti jhulsa, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi]
  group: fungus
  crop_codes: [potato, tomato]
  prevalence: 3
  symptom_codes: [ring_spots, brown_spots, black_spots, leaf_drying, yellow_leaves]
  question:
    en: Do the lower leaves have dry brown spots with rings like a target?
    hi: क्या नीचे की पत्तियों पर छल्लेदार सूखे भूरे धब्बे हैं?
    ta: அடி இலைகளில் வளையங்களுடன் உலர்ந்த பழுப்புப் புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, balanced_fertilizer, rotate_crops]
  sources: [cibrc_fungicides, pau_vegetables, model_written]

- code: potato_black_scurf
  name: {en: black scurf, hi: काली रूसी, ta: கருஞ்சொறி நோய்}
  aliases: [ब्लैक स्कर्फ, काली पपड़ी, चेचक, chechak]
  group: fungus
  crop_codes: [potato]
  prevalence: 2
  symptom_codes: [fruit_spots, poor_germination]
  question:
    en: Do the tubers carry black crusts that do not wash off?
    hi: क्या आलू पर काली पपड़ी है जो धोने से नहीं छूटती?
    ta: கிழங்கில் கழுவினாலும் போகாத கருப்புப் பொருக்கு உள்ளதா?
  favouring_weather: [cool]
  practices: [clean_seed, rotate_crops]
  is_practice_first: true
  sources: [cibrc_fungicides, model_written]

- code: potato_scab
  name: {en: common scab, hi: खुरंड रोग, ta: சொறி நோய்}
  aliases: [scab, स्कैब, khurand]
  group: bacteria
  crop_codes: [potato]
  prevalence: 1
  symptom_codes: [fruit_spots]
  question:
    en: Do the tubers have rough, corky brown pits?
    hi: क्या आलू पर खुरदरे भूरे गड्ढे हैं?
    ta: கிழங்கில் சொரசொரப்பான பழுப்புக் குழிகள் உள்ளதா?
  favouring_weather: [dry]
  practices: [even_moisture, clean_seed, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas, method: soil}
  sources: [model_written]

- code: potato_tuber_moth
  name: {en: tuber moth, hi: कंद कीट, ta: கிழங்கு அந்துப்பூச்சி}
  aliases: [आलू का पतंगा, kand keet]
  group: borer
  secondary_group: caterpillar
  crop_codes: [potato]
  prevalence: 1
  symptom_codes: [fruit_holes, leaf_tunnels]
  question:
    en: Are there tunnels in the tubers, with droppings near the eyes?
    hi: क्या आलू में सुरंगें हैं और आंखों के पास मल है?
    ta: கிழங்கில் குடைவுகளும், கண் அருகே கழிவும் உள்ளதா?
  favouring_weather: [warm, dry]
  practices: [cover_tubers, pheromone_traps]
  is_practice_first: true
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [model_written]

- code: mosaic_virus
  name: {en: mosaic virus, hi: मोज़ेक रोग, ta: தேமல் நோய்}
  aliases: [leaf roll, mosaic, mosiac, मोज़ेक, मोजेक, தேமல், themal]
  group: virus
  crop_codes: [potato, tomato, brinjal, chilli, papaya, gourds, capsicum, tobacco]
  prevalence: 2
  symptom_codes: [mosaic, leaf_curl, stunting, small_fruit]
  question:
    en: Are leaves mottled light and dark green and puckered on scattered plants?
    hi: क्या कहीं-कहीं पौधों की पत्तियां हल्की और गहरी हरी चितकबरी और सिकुड़ी हैं?
    ta: ஆங்காங்கே செடிகளில் இலைகள் வெளிர், அடர் பச்சைத் திட்டுகளுடன் சுருங்கியுள்ளதா?
  index_signal: ndvi_patches
  practices: [remove_virus_plants, yellow_traps, clean_seed]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: leaf_curl_virus
  name: {en: leaf curl virus, hi: पत्ती मरोड़ रोग, ta: இலைச் சுருள் நோய்}
  aliases: [कुकड़ा, चुर्रा मुर्रा, माथा बंधना, kukda, churda murda, leaf curl, leafcurl, पत्ती मरोड़, पत्ता मरोड़, मरोड़िया, पर्ण कुंचन, लीफ कर्ल, patti marod, patta marod, marodiya, இலை சுருட்டல், இலைச்சுருள், ilai suruttal, kukra, gurcha, kokda, matha bandhna, murda, murda rog, मुर्रा रोग]
  group: virus
  crop_codes: [chilli, tomato, potato, papaya, capsicum, okra, tobacco]
  prevalence: 3
  symptom_codes: [leaf_curl, small_leaves, stunting, yellow_leaves]
  question:
    en: Are whole plants stunted and bushy, with small, pale, curled leaves?
    hi: क्या पूरे पौधे बौने और झाड़ी जैसे हैं और पत्तियां छोटी, पीली और मुड़ी हैं?
    ta: செடி முழுவதும் குட்டையாகி, இலைகள் சிறுத்து, வெளிறிச் சுருண்டுள்ளதா?
  favouring_weather: [warm, dry]
  index_signal: ndvi_patches
  practices: [remove_virus_plants, yellow_traps, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: chilli_thrips
  name: {en: thrips, hi: थ्रिप्स, ta: இலைப்பேன்}
  aliases: [black thrips, काली थ्रिप्स, thrip, thirps, थ्रिप, चुरड़ा, churda, இலைப் பேன், ilai pen, ilaipen, trips, thirips]
  group: sucking_pest
  crop_codes: [chilli]
  prevalence: 3
  symptom_codes: [leaf_curl, silver_streaks, flower_drop, dark_insects]
  question:
    en: Are the leaves curling upwards like a boat, with tiny insects in the flowers?
    hi: क्या पत्तियां नाव की तरह ऊपर मुड़ी हैं और फूलों में बारीक कीड़े हैं?
    ta: இலைகள் படகு போல மேல்நோக்கிச் சுருண்டு, பூவில் நுண்ணிய பூச்சிகள் உள்ளதா?
  favouring_weather: [hot, dry]
  practices: [blue_traps, limit_nitrogen]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, tnau_horticulture, model_written]

- code: chilli_mite
  name: {en: yellow mite, hi: पीली मकड़ी, ta: மஞ்சள் சிலந்தி}
  aliases: [broad mite, முரணை, muranai, mite, mites, मकड़ी, माइट, makdi, சிலந்தி, silanthi]
  group: mite
  secondary_group: sucking_pest
  crop_codes: [chilli, capsicum, jute]
  prevalence: 2
  symptom_codes: [leaf_curl, small_leaves, flower_drop]
  question:
    en: Are the leaves curling downwards and becoming long and brittle?
    hi: क्या पत्तियां नीचे की ओर मुड़कर लंबी और कड़क हो रही हैं?
    ta: இலைகள் கீழ்நோக்கிச் சுருண்டு, நீண்டு, மொரமொரப்பாக உள்ளதா?
  favouring_weather: [warm]
  practices: [remove_infested_parts, wash_leaves]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_horticulture, model_written]

- code: chilli_anthracnose
  name: {en: dieback and fruit rot, hi: डाईबैक और फल सड़न, ta: நுனிக் கருகல் மற்றும் பழ அழுகல்}
  aliases: [anthracnose, dieback, die back, fruit rot, डाईबैक, फल सड़न, फल गलन, fal sadan, பழ அழுகல், pazha azhugal, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [chilli, capsicum]
  prevalence: 3
  symptom_codes: [fruit_rot, twig_dieback, fruit_spots]
  question:
    en: Are twigs drying from the tip, and do ripe fruits have sunken dark spots?
    hi: क्या टहनियां ऊपर से सूख रही हैं और पके फलों पर धंसे काले धब्बे हैं?
    ta: கிளைகள் நுனியிலிருந்து காய்ந்து, பழத்தில் குழிவான கரும்புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [prune_dead_wood, remove_damaged_fruit, clean_seed]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: fruit_borer
  name: {en: fruit borer, hi: फल छेदक, ta: காய்ப்புழு}
  aliases: [helicoverpa, pod borer, fruitborer, फल बेधक, fal chedak, phal chhedak, காய்த் துளைப்பான், காய் புழு, kai puzhu, kai thulaippan, kaai puzhu, kaai thulaippan]
  group: caterpillar
  secondary_group: borer
  crop_codes: [tomato, chilli, capsicum]
  prevalence: 3
  symptom_codes: [fruit_holes, fruit_drop, leaf_holes]
  question:
    en: Do the fruits have large round holes, with a caterpillar half inside?
    hi: क्या फलों में बड़े गोल छेद हैं और इल्ली आधी अंदर घुसी है?
    ta: காயில் பெரிய வட்டத் துளை இருந்து, புழு பாதி உள்ளே நுழைந்துள்ளதா?
  favouring_weather: [warm]
  practices: [remove_damaged_fruit, pheromone_traps, trichogramma]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: helicoverpa_npv}
    - {ingredient: neem}
  sources: [cibrc_insecticides, pau_vegetables, tnau_horticulture, model_written]

- code: tomato_pinworm
  name: {en: pinworm, hi: पिनवर्म, ta: ஊசிப்புழு}
  aliases: [tuta, pin worm, टूटा कीट, oosi puzhu]
  group: caterpillar
  secondary_group: borer
  crop_codes: [tomato]
  prevalence: 2
  symptom_codes: [leaf_tunnels, fruit_holes, leaf_drying]
  question:
    en: Are there papery blotches on the leaves and pinholes near the fruit stalk?
    hi: क्या पत्तियों पर कागज़ जैसे चकत्ते और फल की डंडी के पास सुई जैसे छेद हैं?
    ta: இலையில் காகிதம் போன்ற திட்டுகளும், காம்பருகே ஊசித் துளைகளும் உள்ளதா?
  favouring_weather: [warm, dry]
  index_signal: ndvi_decline
  practices: [remove_infested_parts, pheromone_traps]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: blossom_end_rot
  name: {en: blossom-end rot, hi: फल का निचला सिरा सड़ना, ta: காய் நுனி அழுகல்}
  aliases: [blossom end rot, calcium deficiency, कैल्शियम की कमी, calcium ki kami, கால்சியம் குறைபாடு]
  group: deficiency
  crop_codes: [tomato, watermelon, chilli]
  prevalence: 2
  symptom_codes: [fruit_rot, fruit_spots]
  question:
    en: Is there a dry, sunken black patch only at the bottom end of the fruit?
    hi: क्या सिर्फ फल के निचले सिरे पर सूखा, धंसा हुआ काला दाग है?
    ta: காயின் அடி நுனியில் மட்டும் உலர்ந்த, குழிவான கருந்திட்டு உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndwi_low
  practices: [even_moisture, mulch_soil]
  remedies:
    - ingredient: calcium_nitrate
      dose: {amount: 5, unit: g_per_litre}
  sources: [model_written]

- code: bacterial_wilt
  name: {en: bacterial wilt, hi: जीवाणु उकठा, ta: பாக்டீரியா வாடல்}
  aliases: [brown rot, jivanu uktha]
  group: bacteria
  crop_codes: [tomato, brinjal, chilli, potato, capsicum, ginger]
  prevalence: 2
  symptom_codes: [wilting, plant_death]
  question:
    en: Does a cut stem release milky threads in a glass of clear water?
    hi: कटा तना साफ पानी के गिलास में रखने पर क्या दूधिया धार निकलती है?
    ta: வெட்டிய தண்டைத் தெளிந்த நீரில் வைத்தால் பால் போன்ற திரவம் வருகிறதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, contain_water, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas, method: soil}
  sources: [model_written]

- code: brinjal_shoot_borer
  name: {en: shoot and fruit borer, hi: तना और फल छेदक, ta: தண்டு மற்றும் காய்த் துளைப்பான்}
  aliases: [fruit and shoot borer, shoot borer, fruit borer, फल छेदक, காய்ப்புழு, fruitborer, फल बेधक, fal chedak, phal chhedak, காய்த் துளைப்பான், காய் புழு, kai puzhu, kai thulaippan, stem borer, stemborer, तना छेदक, तना बेधक, tana chedak, tana chhedak, தண்டு துளைப்பான், தண்டுப் புழு, thandu thulaippan, kaai puzhu, kaai thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: borer
  secondary_group: caterpillar
  crop_codes: [brinjal]
  prevalence: 3
  symptom_codes: [fruit_holes, dead_heart, stem_holes, wilting]
  question:
    en: Are shoot tips drooping, and do the fruits have holes with a pink larva inside?
    hi: क्या कोंपलें लटक रही हैं और फलों में छेद व अंदर गुलाबी सुंडी है?
    ta: நுனிக் குருத்து வாடி, காயில் துளையும் உள்ளே புழுவும் உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_infested_parts, remove_damaged_fruit, pheromone_traps]
  remedies:
    - {ingredient: neem}
    - {ingredient: bacillus_thuringiensis}
  sources: [cibrc_insecticides, pau_vegetables, model_written]

- code: brinjal_little_leaf
  name: {en: little leaf, hi: छोटी पत्ती रोग, ta: சிற்றிலை நோய்}
  aliases: [लघु पत्र रोग, choti patti rog, sitrilai]
  group: virus
  crop_codes: [brinjal]
  prevalence: 2
  symptom_codes: [small_leaves, no_flowering, stunting]
  question:
    en: Is the plant bushy, with very small soft leaves and no fruit?
    hi: क्या पौधा झाड़ी जैसा है, पत्तियां बहुत छोटी हैं और फल नहीं लगते?
    ta: செடி புதர் போலாகி, இலை மிகச் சிறுத்து, காய்க்காமல் உள்ளதா?
  practices: [remove_virus_plants, clear_weeds]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: vegetable_leaf_spot
  name: {en: leaf spot, hi: पत्ती धब्बा रोग, ta: இலைப்புள்ளி நோய்}
  aliases: [cercospora, frog eye spot, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [chilli, brinjal, okra, gourds, capsicum, spinach, beetroot, rose, jasmine, tuberose, chrysanthemum, tobacco, mint, strawberry]
  prevalence: 2
  symptom_codes: [brown_spots, ring_spots, leaf_drop]
  question:
    en: Do the leaves have round brown spots with pale centres?
    hi: क्या पत्तियों पर हल्के बीच वाले गोल भूरे धब्बे हैं?
    ta: இலையில் வெளிர் மையத்துடன் வட்டப் பழுப்புப் புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, keep_leaves_dry]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: vegetable_fruit_rot
  name: {en: fruit rot, hi: फल सड़न, ta: காய் அழுகல்}
  aliases: [buckeye rot, phomopsis, फल गलन, fal sadan, பழ அழுகல், kai azhugal, kaai azhugal, femopsis]
  group: fungus
  crop_codes: [tomato, brinjal, gourds]
  prevalence: 2
  symptom_codes: [fruit_rot, fruit_spots, mould_growth]
  question:
    en: Are soft brown patches spreading on fruits near the soil?
    hi: क्या ज़मीन के पास वाले फलों पर नरम भूरे दाग फैल रहे हैं?
    ta: தரைக்கு அருகிலுள்ள காய்களில் மென்மையான பழுப்புத் திட்டுகள் பரவுகிறதா?
  favouring_weather: [warm, rainy]
  practices: [remove_damaged_fruit, mulch_soil, improve_drainage]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]
