- code: sugarcane_early_shoot_borer
  name: {en: early shoot borer, hi: कंसुआ, ta: இளங்குருத்துப் புழு}
  aliases: [shoot borer, अंकुर बेधक, प्ररोह बेधक, kansua, குருத்துப் புழு, kuruthu puzhu, kansuwa, kanswa]
  group: borer
  secondary_group: caterpillar
  crop_codes: [sugarcane]
  prevalence: 3
  symptom_codes: [dead_heart, stem_holes]
  question:
    en: In the first three months, does the dried central shoot pull out easily and smell bad?
    hi: क्या पहले तीन महीनों में सूखी गोभ आसानी से खिंच आती है और बदबू देती है?
    ta: முதல் மூன்று மாதத்தில், காய்ந்த குருத்து எளிதில் வந்து துர்நாற்றம் வீசுகிறதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_patches
  practices: [remove_dead_hearts, mulch_soil, trichogramma]
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: sugarcane_top_borer
  name: {en: top borer, hi: चोटी बेधक, ta: நுனிக் குருத்துப் புழு}
  aliases: [top shoot borer, टॉप बोरर, चोटी छेदक, choti bedhak]
  group: borer
  secondary_group: caterpillar
  crop_codes: [sugarcane]
  prevalence: 3
  symptom_codes: [dead_heart, leaf_holes, small_leaves]
  question:
    en: Do the top leaves have rows of holes, with a bunch of side shoots at the top?
    hi: क्या ऊपर की पत्तियों में छर्रे जैसे छेद हैं और चोटी पर गुच्छा बन गया है?
    ta: மேல் இலைகளில் வரிசையாகத் துளைகளும், நுனியில் கொத்தான கிளைப்பும் உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_dead_hearts, trichogramma]
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: sugarcane_internode_borer
  name: {en: internode borer, hi: पोरी बेधक, ta: இடைக்கணுப் புழு}
  aliases: [stalk borer, idaikanu puzhu, stem borer, stemborer, तना छेदक, तना बेधक, tana chedak, tana chhedak, தண்டு துளைப்பான், தண்டுப் புழு, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: borer
  crop_codes: [sugarcane]
  prevalence: 2
  symptom_codes: [stem_holes, stunting]
  question:
    en: Are the joints short, with holes and fresh sawdust?
    hi: क्या पोरियां छोटी हैं और उनमें छेद और ताज़ा बुरादा है?
    ta: கணுவிடைகள் குறுகி, துளையும் தூளும் உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [trichogramma, limit_nitrogen, pheromone_traps]
  sources: [model_written]

- code: sugarcane_red_rot
  name: {en: red rot, hi: लाल सड़न, ta: செவ்வழுகல் நோய்}
  aliases: [रेड रॉट, lal sadan, செவ்வழுகல், sevvazhugal]
  group: fungus
  crop_codes: [sugarcane]
  prevalence: 3
  symptom_codes: [red_pith, leaf_drying, plant_death, yellow_leaves, stem_rot]
  question:
    en: When split, is the cane red inside with white patches and a sour smell?
    hi: चीरने पर क्या गन्ना अंदर से लाल है, उसमें सफेद चकत्ते और खट्टी गंध है?
    ta: கரும்பைப் பிளந்தால் உள்ளே சிவந்து, வெள்ளைத் திட்டுகளும் புளித்த வாடையும் உள்ளதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, contain_water, clean_seed, resistant_variety]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: sugarcane_smut
  name: {en: whip smut, hi: कंडुआ रोग, ta: கரிப்பூட்டை நோய்}
  aliases: [smut, कंडुआ, चाबुक कंडुआ, kandua, கரிப்பூட்டை]
  group: fungus
  crop_codes: [sugarcane]
  prevalence: 1
  symptom_codes: [black_powder, stunting]
  question:
    en: Is a long black whip growing from the top of the cane?
    hi: क्या गन्ने की चोटी से काला चाबुक जैसा निकला है?
    ta: கரும்பின் நுனியில் கருப்புச் சாட்டை போல வளர்ந்துள்ளதா?
  favouring_weather: [hot, dry]
  practices: [bag_diseased_ears, clean_seed]
  is_practice_first: true
  sources: [model_written]

- code: sugarcane_pokkah_boeng
  name: {en: pokkah boeng, hi: पोक्का बोइंग, ta: பொக்கா போயிங் நோய்}
  aliases: [pokka boing, pokka boeng, top rot, पोका बोइंग, चोटी सड़न, pokkah boing, pokka boeing, pokkaboing, poka boing]
  group: fungus
  crop_codes: [sugarcane]
  prevalence: 2
  symptom_codes: [leaf_curl, yellow_leaves, stem_rot]
  question:
    en: Are the top leaves wrinkled and twisted, and pale at their base?
    hi: क्या चोटी की पत्तियां सिकुड़ी, उलझी और जड़ के पास पीली-सफेद हैं?
    ta: நுனி இலைகள் சுருங்கி முறுக்கி, அடிப்பகுதியில் வெளிறி உள்ளதா?
  favouring_weather: [humid, rainy]
  practices: [remove_diseased_leaves, limit_nitrogen, clean_seed]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [model_written]

- code: sugarcane_pyrilla
  name: {en: pyrilla, hi: पायरिला, ta: பைரில்லா தத்துப்பூச்சி}
  aliases: [leafhopper, leaf hopper, पाइरिला, பைரில்லா, pyrila, payrilla, pairila]
  group: sucking_pest
  crop_codes: [sugarcane]
  prevalence: 2
  symptom_codes: [sticky_leaves, yellow_leaves, insects]
  question:
    en: Are straw-coloured hoppers with pointed snouts under the leaves?
    hi: क्या पत्तियों के नीचे नुकीली चोंच वाले भूसे के रंग के कीड़े हैं?
    ta: இலையின் அடியில் கூர்மூக்குள்ள வைக்கோல் நிறப் பூச்சிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [release_parasitoids, limit_nitrogen]
  remedies:
    - {ingredient: metarhizium}
  sources: [tnau_agriculture, model_written]

- code: sugarcane_grassy_shoot
  name: {en: grassy shoot, hi: घासी प्ररोह रोग, ta: புல் தண்டு நோய்}
  aliases: [grassy shoot disease, घसैला रोग]
  group: virus
  crop_codes: [sugarcane]
  prevalence: 1
  symptom_codes: [small_leaves, silver_streaks, stunting]
  question:
    en: Has the clump made many thin, whitish shoots like grass and no canes?
    hi: क्या गन्ने की जगह घास जैसे बहुत से पतले सफेद कल्ले निकले हैं?
    ta: கரும்புக்குப் பதில் புல் போன்ற மெல்லிய வெளிறிய தூர்கள் நிறைய வந்துள்ளதா?
  index_signal: ndvi_patches
  practices: [remove_sick_plants, clean_seed]
  sources: [model_written]

- code: sugarcane_black_bug
  name: {en: black bug, hi: काला चिकटा, ta: கருநாவாய்ப் பூச்சி}
  aliases: [blackbug, kala chikta, chikta, चिकटा, ब्लैक बग]
  group: sucking_pest
  crop_codes: [sugarcane, rice]
  prevalence: 1
  symptom_codes: [dark_insects, yellow_leaves]
  question:
    en: Are small black bugs hiding in the leaf sheaths of yellowing plants?
    hi: क्या पीले पड़ते पौधों की पत्तियों के खोल में छोटे काले कीड़े छिपे हैं?
    ta: மஞ்சளாகும் பயிரின் இலையுறைக்குள் சிறு கரும்பூச்சிகள் ஒளிந்துள்ளதா?
  practices: [clear_weeds, limit_nitrogen]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: sugarcane_root_borer
  name: {en: root borer, hi: जड़ बेधक, ta: வேர்த் துளைப்பான்}
  aliases: [jad bedhak, jad chedak, जड़ छेदक]
  group: borer
  crop_codes: [sugarcane]
  prevalence: 1
  symptom_codes: [roots_eaten, dead_heart, yellow_leaves]
  question:
    en: Is the dead shoot hard to pull out, with a white larva in the cane below the soil?
    hi: क्या सूखी गोभ खींचने पर नहीं निकलती और ज़मीन के नीचे गन्ने में सफेद सुंडी है?
    ta: காய்ந்த குருத்து இழுத்தால் வராமல், மண்ணுக்கடியில் கரும்பில் வெள்ளைப் புழு உள்ளதா?
  practices: [remove_dead_hearts, trichogramma]
  remedies:
    - {ingredient: metarhizium, method: soil}
  sources: [model_written]
