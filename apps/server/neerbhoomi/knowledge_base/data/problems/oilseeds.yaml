- code: mustard_aphid
  name: {en: aphid, hi: माहू, ta: அசுவினி}
  aliases: [लाही कीट, aphids, afid, माहो, मोयला, चेपा, एफिड, mahu, mahoo, maho, moyla, chepa, அசுவிணி, அஸ்வினி, asuvini, aswini, moila, mowa, mahun, lahi ka prakop, lahi keet, lahi kit, tela]
  group: sucking_pest
  crop_codes: [mustard]
  prevalence: 3
  symptom_codes: [green_insects, sticky_leaves, dark_insects, leaf_curl, empty_grains]
  question:
    en: Are the flower shoots covered with clusters of small grey-green insects?
    hi: क्या फूल वाली टहनियों पर छोटे हरे-स्लेटी कीड़ों के गुच्छे चिपके हैं?
    ta: பூங்கொம்புகளில் சிறு சாம்பல் பச்சைப் பூச்சிகள் கூட்டமாக ஒட்டியுள்ளதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_decline
  practices: [remove_infested_parts, spare_pollinators, sow_on_time]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, pau_rabi, model_written]

- code: mustard_white_rust
  name: {en: white rust, hi: सफेद रतुआ, ta: வெள்ளைத் துரு நோய்}
  aliases: [rust, stag head, सफेद रोली, सफेद गेरुई, safed ratua, safed roli, vellai thuru]
  group: fungus
  crop_codes: [mustard, radish, taramira]
  prevalence: 3
  symptom_codes: [white_spots, malformed_flowers, mould_growth]
  question:
    en: Are there raised white blisters under the leaves?
    hi: क्या पत्तियों के नीचे उभरे हुए सफेद फफोले हैं?
    ta: இலையின் அடியில் புடைத்த வெள்ளைக் கொப்புளங்கள் உள்ளதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, keep_leaves_dry, sow_on_time]
  remedies:
    - {ingredient: pseudomonas, crop_codes: [radish, taramira]}
  sources: [cibrc_fungicides, model_written]

- code: alternaria_blight
  name: {en: Alternaria blight, hi: अल्टरनेरिया झुलसा, ta: ஆல்டர்னேரியா கருகல்}
  aliases: [alternaria, leaf spot, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी, kaliya rog, कालिया रोग]
  group: fungus
  crop_codes: [mustard, sunflower, safflower, sesame, cole_crops, castor, linseed, guar, marigold, carrot, taramira]
  prevalence: 3
  symptom_codes: [ring_spots, black_spots, brown_spots, leaf_drying]
  question:
    en: Are there round dark spots with rings, starting on the lower leaves?
    hi: क्या नीचे की पत्तियों से शुरू होकर छल्लेदार गोल काले-भूरे धब्बे बने हैं?
    ta: அடி இலைகளில் தொடங்கி, வளையங்களுடன் வட்டக் கரும்புள்ளிகள் உள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, clean_seed, clear_residue]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: mustard_stem_rot
  name: {en: Sclerotinia stem rot, hi: तना गलन, ta: தண்டு அழுகல்}
  aliases: [stem rot, sclerotinia, तना सड़न, पोलियो रोग, tana galan, tana sadan]
  group: fungus
  crop_codes: [mustard, berseem]
  prevalence: 2
  symptom_codes: [stem_rot, mould_growth, lodging, plant_death]
  question:
    en: Is the stem bleached and hollow, with hard black grains inside?
    hi: क्या तना सफेद और खोखला है और अंदर काले सख्त दाने हैं?
    ta: தண்டு வெளுத்துக் கூடாகி, உள்ளே கடினமான கருப்பு மணிகள் உள்ளதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, keep_leaves_dry, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: mustard_painted_bug
  name: {en: painted bug, hi: चितकबरा कीट, ta: வண்ண நாவாய்ப் பூச்சி}
  aliases: [bagrada, पेंटेड बग, धोलिया, dholiya]
  group: sucking_pest
  crop_codes: [mustard, radish, cabbage, cauliflower]
  prevalence: 2
  occasional_crop_codes: [cabbage, cauliflower]
  symptom_codes: [white_spots, dark_insects, seedling_death]
  question:
    en: Are black bugs with orange marks feeding on the young plants?
    hi: क्या छोटे पौधों पर नारंगी चित्ती वाले काले कीड़े हैं?
    ta: இளம் செடிகளில் ஆரஞ்சுப் புள்ளியுள்ள கரும்பூச்சிகள் உள்ளதா?
  favouring_weather: [warm, dry]
  practices: [irrigate_against_pest, clear_weeds]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: mustard_sawfly
  name: {en: sawfly, hi: आरा मक्खी, ta: ரம்ப ஈ}
  aliases: [saw fly, ara makkhi]
  group: caterpillar
  secondary_group: fly
  crop_codes: [mustard, radish, turnip]
  prevalence: 2
  symptom_codes: [leaf_holes, dark_insects]
  question:
    en: Are dark larvae on the seedlings that curl up and drop when touched?
    hi: क्या छोटे पौधों पर काली सुंडियां हैं जो छूते ही गोल होकर गिर जाती हैं?
    ta: தொட்டால் சுருண்டு விழும் கரும்புழுக்கள் இளம் செடியில் உள்ளதா?
  favouring_weather: [cool]
  practices: [handpick_larvae, irrigate_against_pest]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: broomrape
  name: {en: broomrape, hi: मरगोजा, ta: புகையிலைக் காளான்}
  aliases: [orobanche, ओरोबैंकी, भूंफोड़, margoja]
  group: soil_pest
  crop_codes: [mustard, tomato, brinjal, tobacco]
  prevalence: 1
  symptom_codes: [stunting, wilting]
  question:
    en: Are pale leafless shoots with purple flowers coming up beside the plants?
    hi: क्या पौधों के पास बिना पत्ती के, बैंगनी फूल वाले डंठल निकल रहे हैं?
    ta: செடியின் அருகே இலையில்லாத, ஊதாப் பூவுள்ள தண்டுகள் முளைக்கின்றனவா?
  index_signal: ndvi_patches
  practices: [pull_parasite, rotate_crops]
  sources: [model_written]

- code: groundnut_tikka
  name: {en: tikka leaf spot, hi: टिक्का रोग, ta: டிக்கா இலைப்புள்ளி நோய்}
  aliases: [tikka, tikka disease, leaf spot, टिक्का, டிக்கா, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, blight, leaf blight]
  group: fungus
  crop_codes: [groundnut]
  prevalence: 3
  symptom_codes: [black_spots, brown_spots, leaf_drop]
  question:
    en: Are there round dark spots, some with a yellow ring, and are leaves falling?
    hi: क्या पत्तियों पर पीले घेरे वाले गोल काले धब्बे हैं और पत्तियां झड़ रही हैं?
    ta: மஞ்சள் வளையத்துடன் வட்டக் கரும்புள்ளிகள் இருந்து, இலை உதிர்கிறதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [scout_patches, clear_residue, rotate_crops]
  sources: [cibrc_fungicides, tnau_agriculture, model_written]

- code: groundnut_rust
  name: {en: rust, hi: रतुआ, ta: துரு நோய்}
  aliases: [गेरुआ, रोली, रस्ट, ratua, gerua, thuru noi, gerui, kungi, tambera, गेरुई]
  group: fungus
  crop_codes: [groundnut]
  prevalence: 2
  symptom_codes: [rust_powder, brown_spots, leaf_drying]
  question:
    en: Are there rusty, powdery dots under the leaves?
    hi: क्या पत्तियों के नीचे जंग जैसे चूर्ण वाले दाने हैं?
    ta: இலையின் அடியில் துரு போன்ற பொடிப் புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [scout_patches, clear_residue]
  sources: [cibrc_fungicides, tnau_agriculture, model_written]

- code: groundnut_leaf_miner
  name: {en: leaf miner, hi: पत्ती सुरंगक, ta: சுருள் பூச்சி}
  aliases: [சுருள்பூச்சி, surul poochi, leafminer, leaf minor, लीफ माइनर, सुरंगी कीट, surangi keet, leaf folder, leaf roller, leaf webber]
  group: caterpillar
  crop_codes: [groundnut]
  prevalence: 3
  symptom_codes: [leaf_tunnels, folded_leaves, leaf_drying, leaf_curl]
  question:
    en: Are leaflets blistered and stuck together, with a tiny caterpillar inside?
    hi: क्या पत्तियां फफोलेदार और आपस में चिपकी हैं और अंदर छोटी इल्ली है?
    ta: இலைகள் கொப்புளமாகி ஒட்டிக்கொண்டு, உள்ளே சிறு புழு உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_decline
  practices: [light_trap, even_moisture]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: bud_necrosis
  name: {en: bud necrosis, hi: कलिका क्षय रोग, ta: மொட்டுக் கருகல் நோய்}
  aliases: [necrosis, spotted wilt, tospo, बड नेक्रोसिस, மொட்டு அழுகல், mottu karugal]
  group: virus
  crop_codes: [groundnut, sunflower, tomato, watermelon]
  prevalence: 1
  symptom_codes: [twig_dieback, ring_spots, stunting]
  question:
    en: Has the top bud died, with ring marks on the young leaves?
    hi: क्या ऊपर की कली सूख गई है और नई पत्तियों पर छल्ले के निशान हैं?
    ta: நுனி மொட்டு கருகி, இளம் இலைகளில் வளையக் குறிகள் உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_patches
  practices: [remove_virus_plants, blue_traps]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: sesame_phyllody
  name: {en: phyllody, hi: फाइलोडी रोग, ta: பூவிலை நோய்}
  aliases: [फाइलोडी, பூவிலை, poovilai]
  group: virus
  crop_codes: [sesame]
  prevalence: 3
  symptom_codes: [malformed_flowers, small_leaves, no_flowering]
  question:
    en: Have the flowers turned into bunches of small green leaves?
    hi: क्या फूल छोटी हरी पत्तियों के गुच्छे में बदल गए हैं?
    ta: பூக்கள் சிறு பச்சை இலைக் கொத்தாக மாறியுள்ளதா?
  practices: [remove_virus_plants, clear_weeds]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: capsule_borer
  name: {en: capsule borer, hi: फली छेदक, ta: காய்த் துளைப்பான்}
  aliases: [head borer, leaf webber, shoot webber, pod borer, podborer, फली बेधक, फली की इल्ली, fali chedak, phali chhedak, காய்ப்புழு, காய் துளைப்பான், kai puzhu, kai thulaippan, kaai puzhu, kaai thulaippan, heliothis, helicoverpa]
  group: caterpillar
  secondary_group: borer
  crop_codes: [sesame, castor, sunflower, safflower, cardamom]
  prevalence: 2
  symptom_codes: [fruit_holes, webbing, folded_leaves]
  question:
    en: Are the capsules or heads bored, with droppings or webs on them?
    hi: क्या फलियों या फूलों में छेद हैं और उन पर मल या जाला है?
    ta: காய் அல்லது பூத்தலையில் துளையும், கழிவு அல்லது வலையும் உள்ளதா?
  favouring_weather: [warm]
  practices: [handpick_larvae, bird_perches]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [model_written]

- code: grey_mould
  name: {en: grey mould, hi: धूसर फफूंद, ta: சாம்பல் அழுகல்}
  aliases: [gray mold, grey rot, head rot, botrytis, தலை அழுகல்]
  group: fungus
  crop_codes: [castor, sunflower]
  prevalence: 2
  symptom_codes: [mould_growth, fruit_rot]
  question:
    en: After rain, are the spikes or heads rotting under a grey woolly growth?
    hi: क्या बारिश के बाद गुच्छे या फूल स्लेटी रुई जैसी फफूंद से सड़ रहे हैं?
    ta: மழைக்குப் பின் குலை அல்லது பூத்தலை சாம்பல் பூசணத்துடன் அழுகுகிறதா?
  favouring_weather: [humid, rainy]
  practices: [remove_damaged_fruit, open_canopy]
  remedies:
    - {ingredient: pseudomonas}
  sources: [model_written]
