- code: cotton_pink_bollworm
  name: {en: pink bollworm, hi: गुलाबी सुंडी, ta: இளஞ்சிவப்புக் காய்ப்புழு}
  aliases: [pink boll worm, pink ball worm, bollworm, boll worm, गुलाबी इल्ली, gulabi sundi, gulabi illi, காய்ப்புழு, kai puzhu, kaai puzhu]
  group: caterpillar
  secondary_group: borer
  crop_codes: [cotton]
  prevalence: 3
  symptom_codes: [fruit_holes, malformed_flowers, fruit_drop]
  question:
    en: Are flowers twisted shut, or are there pink larvae inside green bolls?
    hi: क्या फूल फिरकी की तरह बंद हैं, या हरे टिंडों के अंदर गुलाबी सुंडी है?
    ta: பூக்கள் முறுக்கி மூடியுள்ளதா, அல்லது காயின் உள்ளே இளஞ்சிவப்புப் புழு உள்ளதா?
  favouring_weather: [warm]
  practices: [remove_rosette_flowers, pheromone_traps, clear_residue]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, pau_kharif, model_written]

- code: cotton_american_bollworm
  name: {en: American bollworm, hi: अमेरिकन सुंडी, ta: அமெரிக்கன் காய்ப்புழு}
  aliases: [spotted bollworm, helicoverpa, heliothis, चितकबरी सुंडी, american sundi, பச்சைக் காய்ப்புழு, fruit borer]
  group: caterpillar
  secondary_group: borer
  crop_codes: [cotton]
  prevalence: 2
  symptom_codes: [fruit_holes, flower_drop]
  question:
    en: Are there large round holes in buds and bolls, with droppings outside?
    hi: क्या कलियों और टिंडों में बड़े गोल छेद हैं और बाहर मल पड़ा है?
    ta: மொட்டிலும் காயிலும் பெரிய வட்டத் துளையும் வெளியே கழிவும் உள்ளதா?
  favouring_weather: [warm]
  practices: [handpick_larvae, pheromone_traps, bird_perches]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: helicoverpa_npv}
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: cotton_whitefly
  name: {en: whitefly, hi: सफेद मक्खी, ta: வெள்ளை ஈ}
  aliases: [white fly, whiteflies, white flies, सफ़ेद मक्खी, सफेद मच्छर, safed makkhi, safed makhi, safed machhar, வெள்ளை ஈக்கள், vellai ee]
  group: sucking_pest
  crop_codes: [cotton]
  prevalence: 3
  symptom_codes: [white_insects, sticky_leaves, yellow_leaves, leaf_curl]
  question:
    en: Do tiny white flies rise from under the leaves when you shake a plant?
    hi: पौधा हिलाने पर क्या पत्तियों के नीचे से छोटी सफेद मक्खियां उड़ती हैं?
    ta: செடியை அசைத்தால் இலையின் அடியிலிருந்து சிறு வெள்ளை ஈக்கள் பறக்கின்றனவா?
  favouring_weather: [hot]
  index_signal: ndvi_decline
  practices: [yellow_traps, clear_weeds, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: cotton_jassid
  name: {en: jassid, hi: हरा तेला, ta: பச்சைத் தத்துப்பூச்சி}
  aliases: [jassids, leafhopper, leaf hopper, तेला, जैसिड, हरा मच्छर, hara tela, tela, hara machhar, தத்துப்பூச்சி, thathu poochi, hoppers]
  group: sucking_pest
  crop_codes: [cotton]
  prevalence: 3
  symptom_codes: [green_insects, leaf_curl, red_leaves, tip_burn, yellow_leaves]
  question:
    en: Are the leaf edges yellow and curled, with green insects walking sideways beneath?
    hi: क्या पत्तियों के किनारे पीले और मुड़े हैं और नीचे तिरछे चलने वाले हरे कीड़े हैं?
    ta: இலை ஓரம் மஞ்சளாகிச் சுருண்டு, அடியில் பக்கவாட்டில் நகரும் பச்சைப் பூச்சிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [limit_nitrogen, yellow_traps, spare_predators]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_agriculture, pau_kharif, model_written]

- code: cotton_thrips
  name: {en: thrips, hi: थ्रिप्स, ta: இலைப்பேன்}
  aliases: [thrip, thirps, थ्रिप, चुरड़ा, churda, இலைப் பேன், ilai pen, ilaipen, trips, thirips]
  group: sucking_pest
  crop_codes: [cotton]
  prevalence: 3
  symptom_codes: [silver_streaks, leaf_curl, insects]
  question:
    en: Is the underside of the leaves silvery, with tiny slender insects?
    hi: क्या पत्तियां नीचे से चांदी जैसी हैं और उन पर बारीक लंबे कीड़े हैं?
    ta: இலையின் அடிப்பக்கம் வெள்ளி நிறமாகி, நுண்ணிய பூச்சிகள் உள்ளதா?
  favouring_weather: [hot, dry]
  practices: [blue_traps, spare_predators]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: cotton_leaf_curl
  name: {en: leaf curl virus, hi: पत्ता मरोड़ रोग, ta: இலைச் சுருள் நோய்}
  aliases: [leaf curl, leafcurl, पत्ती मरोड़, पत्ता मरोड़, मरोड़िया, पर्ण कुंचन, लीफ कर्ल, patti marod, patta marod, marodiya, இலை சுருட்டல், இலைச்சுருள், ilai suruttal]
  group: virus
  crop_codes: [cotton]
  prevalence: 2
  symptom_codes: [leaf_curl, stunting]
  question:
    en: Are the veins thickened, with small leafy outgrowths under the curled leaves?
    hi: क्या मुड़ी पत्तियों की नसें मोटी हैं और नीचे छोटी पत्ती जैसी बढ़त है?
    ta: சுருண்ட இலையின் நரம்புகள் தடித்து, அடியில் சிறு இலை போன்ற வளர்ச்சி உள்ளதா?
  favouring_weather: [hot]
  index_signal: ndvi_patches
  practices: [remove_virus_plants, yellow_traps, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: cotton_bacterial_blight
  name: {en: bacterial blight, hi: जीवाणु झुलसा, ta: பாக்டீரியா கருகல்}
  aliases: [angular leaf spot, black arm, कोणीय धब्बा, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: bacteria
  crop_codes: [cotton]
  prevalence: 2
  symptom_codes: [black_spots, leaf_drying, fruit_rot]
  question:
    en: Are the spots angular and water-soaked, bounded by the veins?
    hi: क्या धब्बे कोणदार, पानी से भीगे जैसे और नसों से घिरे हैं?
    ta: புள்ளிகள் நரம்புகளுக்கு இடையே கோண வடிவில், நீர் ஊறியது போல உள்ளதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_decline
  practices: [limit_nitrogen, clear_residue, clean_seed]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: cotton_leaf_spot
  name: {en: leaf spot, hi: पत्ती धब्बा रोग, ta: இலைப்புள்ளி நோய்}
  aliases: [alternaria, grey mildew, दहिया, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi]
  group: fungus
  crop_codes: [cotton]
  prevalence: 2
  symptom_codes: [brown_spots, ring_spots, leaf_drop, white_powder]
  question:
    en: Do the older leaves have round brown spots or frosty white patches?
    hi: क्या पुरानी पत्तियों पर गोल भूरे धब्बे या दही जैसे सफेद चकत्ते हैं?
    ta: முதிர்ந்த இலைகளில் வட்டப் பழுப்புப் புள்ளிகள் அல்லது வெள்ளைத் திட்டுகள் உள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [balanced_fertilizer, clear_residue]
  sources: [cibrc_fungicides, pau_kharif, model_written]

- code: cotton_boll_rot
  name: {en: boll rot, hi: टिंडा सड़न, ta: காய் அழுகல்}
  aliases: [tinda sadan, टिंडा गलन, kai azhugal, kaai azhugal]
  group: fungus
  crop_codes: [cotton]
  prevalence: 1
  symptom_codes: [fruit_rot, fruit_spots]
  question:
    en: Are the lower bolls turning black and rotting after wet weather?
    hi: क्या बारिश के बाद नीचे के टिंडे काले होकर सड़ रहे हैं?
    ta: மழைக்குப் பின் அடிக்காய்கள் கருத்து அழுகுகின்றனவா?
  favouring_weather: [humid, rainy]
  practices: [remove_damaged_fruit, open_canopy, limit_nitrogen]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas}
  sources: [model_written]

- code: cotton_reddening
  name: {en: leaf reddening, hi: लाल पत्ती रोग, ta: இலை சிவத்தல்}
  aliases: [lalya, red leaf, magnesium deficiency, लाल्या, मैग्नीशियम की कमी, மெக்னீசியம் குறைபாடு]
  group: deficiency
  crop_codes: [cotton]
  prevalence: 3
  symptom_codes: [red_leaves, leaf_drop]
  question:
    en: Are older leaves red between green veins, with no insects underneath?
    hi: क्या पुरानी पत्तियां हरी नसों के बीच लाल हैं और नीचे कोई कीड़ा नहीं है?
    ta: முதிர்ந்த இலைகள் பச்சை நரம்புகளுக்கு இடையே சிவந்து, அடியில் பூச்சி இல்லாமல் உள்ளதா?
  favouring_weather: [cool]
  index_signal: ndre_low
  practices: [even_moisture, balanced_fertilizer]
  remedies:
    - ingredient: magnesium_sulphate
      dose: {amount: 10, unit: g_per_litre}
  sources: [model_written]

- code: cotton_parawilt
  name: {en: parawilt, hi: पैराविल्ट, ta: திடீர் வாடல்}
  aliases: [para wilt, sudden wilt]
  group: disorder
  crop_codes: [cotton]
  prevalence: 2
  symptom_codes: [wilting, plant_death]
  question:
    en: Did plants droop suddenly after heavy rain or irrigation, although their roots look healthy?
    hi: क्या तेज़ बारिश या सिंचाई के बाद पौधे अचानक मुरझाए, जबकि जड़ें ठीक हैं?
    ta: வேர் நன்றாக இருந்தும், கனமழை அல்லது பாசனத்துக்குப் பின் செடி திடீரென வாடியதா?
  favouring_weather: [hot, rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage, even_moisture]
  sources: [model_written]
