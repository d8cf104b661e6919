- code: onion_thrips
  name: {en: thrips, hi: थ्रिप्स, ta: இலைப்பேன்}
  aliases: [thrip, thirps, थ्रिप, चुरड़ा, churda, இலைப் பேன், ilai pen, ilaipen, trips, thirips]
  group: sucking_pest
  crop_codes: [onion]
  prevalence: 3
  symptom_codes: [silver_streaks, leaf_curl, tip_burn, insects, white_spots]
  question:
    en: Are there silvery streaks, with tiny insects hiding between the inner leaves?
    hi: क्या पत्तियों पर चांदी जैसी धारियां हैं और बीच की पत्तियों में बारीक कीड़े छिपे हैं?
    ta: தாளில் வெள்ளிக் கோடுகளும், உள் இடுக்கில் நுண்ணிய பூச்சிகளும் உள்ளதா?
  favouring_weather: [dry]
  index_signal: ndvi_decline
  practices: [blue_traps, limit_nitrogen]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, pau_vegetables, model_written]

- code: onion_purple_blotch
  name: {en: purple blotch, hi: बैंगनी धब्बा रोग, ta: ஊதாக் கருகல் நோய்}
  aliases: [stemphylium blight, leaf spot, पर्पल ब्लॉच, baingani dhabba, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [onion, garlic]
  prevalence: 3
  symptom_codes: [brown_spots, tip_burn, red_leaves, yellow_leaves]
  question:
    en: Are there oval purple or brown patches with yellow edges on the leaves?
    hi: क्या पत्तियों पर पीले किनारे वाले अंडाकार बैंगनी या भूरे धब्बे हैं?
    ta: தாளில் மஞ்சள் ஓரத்துடன் ஊதா அல்லது பழுப்புத் திட்டுகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [keep_leaves_dry, improve_drainage, rotate_crops]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, tnau_horticulture, model_written]

- code: onion_basal_rot
  name: {en: basal rot, hi: कंद सड़न, ta: அடி அழுகல் நோய்}
  aliases: [bulb rot, root rot, white rot, कंद गलन, जड़ गलन, kand sadan, jad galan, வேர் அழுகல், adi azhugal, wilt, collar rot]
  group: fungus
  crop_codes: [onion, garlic]
  prevalence: 2
  symptom_codes: [fruit_rot, root_rot, yellow_leaves, plant_death]
  question:
    en: Does the plant pull up easily, with the base of the bulb soft and mouldy?
    hi: क्या पौधा आसानी से उखड़ता है और गांठ नीचे से नरम और फफूंद वाली है?
    ta: செடி எளிதில் பிடுங்க வந்து, வெங்காயத்தின் அடி அழுகிப் பூசணம் பிடித்துள்ளதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage, remove_sick_plants, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: onion_twister
  name: {en: twister disease, hi: जलेबी रोग, ta: திருகல் நோய்}
  aliases: [twister, anthracnose, जलेबी, jalebi rog, கோழிக்கால் நோய், thirugal noi]
  group: fungus
  crop_codes: [onion]
  prevalence: 2
  symptom_codes: [leaf_curl, yellow_leaves, small_fruit]
  question:
    en: Are the leaves twisted into coils, with a long, thin neck?
    hi: क्या पत्तियां जलेबी की तरह मुड़ी हैं और गर्दन लंबी-पतली हो गई है?
    ta: தாள்கள் திருகிச் சுருண்டு, கழுத்து நீண்டு மெலிந்துள்ளதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage, remove_sick_plants, limit_nitrogen]
  remedies:
    - {ingredient: pseudomonas}
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: diamondback_moth
  name: {en: diamondback moth, hi: हीरक पीठ पतंगा, ta: வைர முதுகு அந்துப்பூச்சி}
  aliases: [diamond back moth, dbm, डायमंड बैक मोथ, வைரமுதுகுப் புழு, hirak prishth, hirak keet]
  group: caterpillar
  crop_codes: [cole_crops]
  prevalence: 3
  occasional_crop_codes: [radish, turnip]
  symptom_codes: [leaf_holes, green_insects]
  question:
    en: Do small green caterpillars wriggle and hang by a thread when touched?
    hi: क्या छोटी हरी इल्लियां छूने पर छटपटाकर धागे से लटक जाती हैं?
    ta: சிறு பச்சைப் புழுக்கள் தொட்டால் துடித்து நூலில் தொங்குகின்றனவா?
  favouring_weather: [warm, dry]
  practices: [pheromone_traps, handpick_larvae]
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [cibrc_insecticides, tnau_horticulture, model_written]

- code: black_rot
  name: {en: black rot, hi: काला सड़न, ta: கருப்பு அழுகல் நோய்}
  aliases: [ब्लैक रॉट, kala sadan, karuppu azhugal]
  group: bacteria
  crop_codes: [cabbage, cauliflower, broccoli]
  prevalence: 2
  symptom_codes: [tip_burn, yellow_leaves, fruit_rot]
  question:
    en: Are there V-shaped yellow patches at the leaf edges, with black veins?
    hi: क्या पत्ती के किनारों पर तिकोने पीले धब्बे हैं और नसें काली हैं?
    ta: இலை ஓரத்தில் முக்கோண மஞ்சள் திட்டுகளும் கருத்த நரம்புகளும் உள்ளதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, clean_seed, rotate_crops]
  remedies:
    - {ingredient: pseudomonas}
  sources: [model_written]

- code: clubroot
  name: {en: clubroot, hi: जड़ की गांठ का रोग, ta: வேர் வீக்க நோய்}
  aliases: [club root, क्लब रूट]
  group: fungus
  crop_codes: [cabbage, cauliflower]
  prevalence: 1
  symptom_codes: [root_knots, wilting, stunting]
  question:
    en: Do plants wilt at midday, with roots swollen like clubs?
    hi: क्या पौधे दोपहर में मुरझाते हैं और जड़ें गदा जैसी फूली हैं?
    ta: செடி நண்பகலில் வாடி, வேர்கள் கதை போல வீங்கியுள்ளதா?
  favouring_weather: [cool, rainy]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, improve_drainage, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: red_pumpkin_beetle
  name: {en: red pumpkin beetle, hi: लाल भृंग, ta: சிவப்புப் பூசணி வண்டு}
  aliases: [pumpkin beetle, red beetle, लाल कीड़ा, lal keeda, பூசணி வண்டு]
  group: beetle
  crop_codes: [gourds]
  prevalence: 3
  symptom_codes: [leaf_holes, insects]
  question:
    en: Are small orange-red beetles cutting round holes in the young leaves?
    hi: क्या छोटे लाल-नारंगी कीड़े नई पत्तियों में गोल छेद कर रहे हैं?
    ta: சிறு சிவப்பு வண்டுகள் இளம் இலையில் வட்டத் துளை போடுகின்றனவா?
  favouring_weather: [warm]
  practices: [handpick_adults, summer_ploughing]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: downy_mildew
  name: {en: downy mildew, hi: डाउनी मिल्ड्यू, ta: அடிச்சாம்பல் நோய்}
  aliases: [downy, मृदुरोमिल आसिता, तुलासिता, அடிச்சாம்பல், adi sambal noi]
  group: fungus
  crop_codes: [cucumber, grapes, onion, mustard, cabbage, cauliflower, gourds, isabgol, poppy, fenugreek, pea, spinach]
  prevalence: 2
  leading_crop_codes: [gourds, grapes, isabgol, poppy]
  symptom_codes: [mould_growth, mosaic, leaf_drying, leaf_spots]
  question:
    en: Are there yellow patches on top of the leaf and a downy growth beneath them?
    hi: क्या पत्ती के ऊपर पीले धब्बे और ठीक उनके नीचे रोएंदार फफूंद है?
    ta: இலையின் மேல் மஞ்சள் திட்டுகளும், அதன் அடியில் பஞ்சு போன்ற பூசணமும் உள்ளதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, keep_leaves_dry, open_canopy]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: turmeric_rhizome_rot
  name: {en: rhizome rot, hi: कंद सड़न, ta: கிழங்கு அழுகல்}
  aliases: [root rot, soft rot, प्रकंद सड़न, कंद गलन, kand sadan, வேர் அழுகல், kilangu azhugal]
  group: fungus
  crop_codes: [turmeric, ginger]
  prevalence: 3
  symptom_codes: [fruit_rot, root_rot, stem_rot, yellow_leaves, wilting]
  question:
    en: Is the base of the shoot soft, so that it pulls away from a rotten rhizome?
    hi: क्या तना नीचे से नरम है और खींचने पर सड़ी गांठ से अलग हो जाता है?
    ta: தண்டின் அடி மென்மையாகி, இழுத்தால் அழுகிய கிழங்கிலிருந்து வந்துவிடுகிறதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage, remove_sick_plants, clean_seed]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [cibrc_fungicides, model_written]

- code: turmeric_leaf_spot
  name: {en: leaf spot, hi: पत्ती धब्बा रोग, ta: இலைப்புள்ளி நோய்}
  aliases: [leaf blotch, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी, anthracnose]
  group: fungus
  crop_codes: [turmeric, ginger]
  prevalence: 3
  symptom_codes: [brown_spots, leaf_drying]
  question:
    en: Are brown spots with yellow rims joining up and drying the leaves?
    hi: क्या पीले घेरे वाले भूरे धब्बे मिलकर पत्तियां सुखा रहे हैं?
    ta: மஞ்சள் ஓரமுள்ள பழுப்புப் புள்ளிகள் சேர்ந்து இலையைக் காயவைக்கின்றனவா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, rotate_crops]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [cibrc_fungicides, model_written]

- code: turmeric_shoot_borer
  name: {en: shoot borer, hi: तना छेदक, ta: தண்டு துளைப்பான்}
  aliases: [stem borer, stemborer, तना बेधक, tana chedak, tana chhedak, தண்டுப் புழு, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: borer
  secondary_group: caterpillar
  crop_codes: [turmeric, ginger]
  prevalence: 2
  symptom_codes: [dead_heart, stem_holes]
  question:
    en: Is the central shoot yellow, with a hole and droppings on the stem?
    hi: क्या बीच की गोभ पीली है और तने पर छेद और मल है?
    ta: நடுக்குருத்து மஞ்சளாகி, தண்டில் துளையும் கழிவும் உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_dead_hearts]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: cassava_mosaic
  name: {en: cassava mosaic, hi: मोज़ेक रोग, ta: தேமல் நோய்}
  aliases: [mosaic, mosiac, मोज़ेक, मोजेक, தேமல், themal]
  group: virus
  crop_codes: [cassava]
  prevalence: 3
  symptom_codes: [mosaic, leaf_curl, stunting]
  question:
    en: Are the leaves mottled yellow, narrow and twisted?
    hi: क्या पत्तियां पीली चितकबरी, पतली और मुड़ी हुई हैं?
    ta: இலைகள் மஞ்சள் திட்டுகளுடன் குறுகி, முறுக்கியுள்ளதா?
  index_signal: ndre_low
  practices: [remove_virus_plants, clean_seed, yellow_traps]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: cassava_tuber_rot
  name: {en: tuber rot, hi: कंद सड़न, ta: கிழங்கு அழுகல்}
  aliases: [root rot, வேர் அழுகல், kilangu azhugal]
  group: fungus
  crop_codes: [cassava]
  prevalence: 2
  symptom_codes: [fruit_rot, root_rot, wilting]
  question:
    en: Are the tubers soft and foul-smelling where water stood?
    hi: जहां पानी रुका था, क्या वहां कंद नरम और बदबूदार हैं?
    ta: நீர் தேங்கிய இடத்தில் கிழங்கு மென்மையாகி நாற்றம் வீசுகிறதா?
  favouring_weather: [rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage, remove_sick_plants]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]
