- code: mango_hopper
  name: {en: mango hopper, hi: भुनगा, ta: தத்துப்பூச்சி}
  aliases: [hopper, hoppers, leaf hopper, फुदका, मधुआ, लस्सी कीट, bhunga, madhua, fudka, thathu poochi, plant hopper]
  group: sucking_pest
  crop_codes: [mango]
  prevalence: 3
  symptom_codes: [sticky_leaves, flower_drop, insects, fruit_drop]
  question:
    en: Do small wedge-shaped insects fly out when you shake a flowering branch?
    hi: बौर वाली डाल हिलाने पर क्या छोटे तिकोने कीड़े उड़ते हैं?
    ta: பூங்கிளையை அசைத்தால் சிறு பூச்சிகள் தத்திப் பறக்கின்றனவா?
  favouring_weather: [humid]
  practices: [open_canopy, spare_pollinators]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_horticulture, model_written]

- code: mango_powdery_mildew
  name: {en: powdery mildew, hi: खर्रा रोग, ta: சாம்பல் நோய்}
  aliases: [खर्रा, दहिया, kharra, powdery, powder mildew, छाछिया, भभूतिया, पाउडरी मिल्ड्यू, chhachiya, bhabhutiya, sambal noi, chachya, chhachya, छाछ्या]
  group: fungus
  crop_codes: [mango]
  prevalence: 3
  symptom_codes: [white_powder, flower_drop, fruit_drop]
  question:
    en: Are the flowers and tiny fruits coated with white powder?
    hi: क्या बौर और छोटे फलों पर सफेद पाउडर जमा है?
    ta: பூக்களிலும் பிஞ்சுகளிலும் வெள்ளைப் பொடி படிந்துள்ளதா?
  favouring_weather: [cool, humid]
  practices: [open_canopy, prune_dead_wood]
  sources: [cibrc_fungicides, tnau_horticulture, model_written]

- code: fruit_anthracnose
  name: {en: anthracnose, hi: एन्थ्रेक्नोज़, ta: ஆந்த்ராக்னோஸ் நோய்}
  aliases: [blossom blight, fruit rot, leaf spot, श्याम वर्ण, பறவைக்கண் நோய், blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [mango, grapes, guava, citrus, papaya, banana, cashew]
  prevalence: 2
  symptom_codes: [black_spots, fruit_spots, fruit_rot, leaf_drying]
  question:
    en: After rain, did sunken black spots appear on young leaves, flowers or fruit?
    hi: क्या बारिश के बाद नई पत्तियों, फूलों या फलों पर धंसे काले धब्बे आए?
    ta: மழைக்குப் பின் தளிர், பூ அல்லது காயில் குழிவான கரும்புள்ளிகள் வந்ததா?
  favouring_weather: [warm, rainy]
  practices: [prune_dead_wood, remove_damaged_fruit]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [cibrc_fungicides, model_written]

- code: mango_malformation
  name: {en: malformation, hi: गुच्छा रोग, ta: பூங்கொத்து உருக்குலைவு}
  aliases: [गुम्मा रोग, गुम्मा, guccha rog, gumma]
  group: fungus
  crop_codes: [mango]
  prevalence: 2
  symptom_codes: [malformed_flowers, small_leaves, no_flowering]
  question:
    en: Are the flower spikes thick, crowded bunches that set no fruit?
    hi: क्या बौर मोटा, घना गुच्छा बन गया है जिसमें फल नहीं लगते?
    ta: பூங்கொத்து தடித்து அடர்ந்து, காய் பிடிக்காமல் உள்ளதா?
  favouring_weather: [cool]
  practices: [cut_malformed_shoots, spray_before_buds]
  sources: [model_written]

- code: mango_mealybug
  name: {en: mealybug, hi: गुजिया कीट, ta: மாவுப்பூச்சி}
  aliases: [गुजिया, gujiya, मिलीबग, mealy bug, mealybugs, milibug, मिली बग, மாவுப் பூச்சி, maavu poochi, mavu poochi, dahiya kit, dahiya keet, दहिया कीट]
  group: sucking_pest
  crop_codes: [mango]
  prevalence: 2
  symptom_codes: [white_insects, sticky_leaves, fruit_drop]
  question:
    en: Are flat white waxy insects climbing the trunk or covering the flower stalks?
    hi: क्या चपटे सफेद कीड़े तने पर चढ़ रहे हैं या बौर की डंडी पर जमे हैं?
    ta: தட்டையான வெள்ளைப் பூச்சிகள் மரத்தில் ஏறுகின்றனவா அல்லது பூக்காம்பில் ஒட்டியுள்ளதா?
  favouring_weather: [cool]
  practices: [band_trunks, clear_weeds]
  remedies:
    - {ingredient: beauveria}
    - {ingredient: neem}
  sources: [model_written]

- code: mango_leaf_webber
  name: {en: leaf webber, hi: जाला कीट, ta: இலைப் பிணைக்கும் புழு}
  aliases: [shoot webber, jala keet]
  group: caterpillar
  crop_codes: [mango]
  prevalence: 2
  symptom_codes: [webbing, folded_leaves, leaf_holes, leaf_drying]
  question:
    en: Are bunches of leaves webbed together and drying?
    hi: क्या पत्तियों के गुच्छे जाले में बंधकर सूख रहे हैं?
    ta: இலைகள் கொத்தாக வலையால் பின்னப்பட்டுக் காய்கின்றனவா?
  favouring_weather: [warm, humid]
  practices: [remove_infested_parts, open_canopy]
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [model_written]

- code: trunk_borer
  name: {en: trunk borer, hi: तना छेदक, ta: தண்டு துளைப்பான்}
  aliases: [bark eating caterpillar, छाल खाने वाली इल्ली, stem borer, stemborer, तना बेधक, tana chedak, tana chhedak, தண்டுப் புழு, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: borer
  crop_codes: [mango, citrus, grapes, guava, pomegranate, apple, pear, peach, plum, apricot, walnut, jackfruit, litchi, amla, ber, cashew, coffee, drumstick, jamun, fig, teak]
  prevalence: 2
  occasional_crop_codes: [grapes]
  symptom_codes: [stem_holes, twig_dieback, gum_oozing]
  question:
    en: Is sawdust coming out of holes in the trunk or branches?
    hi: क्या तने या डालियों के छेदों से बुरादा निकल रहा है?
    ta: மரம் அல்லது கிளைகளின் துளையிலிருந்து தூள் வருகிறதா?
  practices: [hook_out_grubs, prune_dead_wood]
  sources: [model_written]

- code: fruit_fly
  name: {en: fruit fly, hi: फल मक्खी, ta: பழ ஈ}
  aliases: [fruitfly, fruit flies, फल की मक्खी, fal makkhi, phal makhi, pazha ee]
  group: fly
  crop_codes: [mango, citrus, guava, ber, gourds, peach, pear, sapota, custard_apple, drumstick]
  prevalence: 3
  occasional_crop_codes: [citrus, pear, sapota, custard_apple]
  symptom_codes: [fruit_holes, fruit_rot, fruit_drop, small_fruit]
  question:
    en: Do the fruits have tiny punctures and white maggots inside?
    hi: क्या फलों पर बारीक डंक के निशान और अंदर सफेद कीड़े हैं?
    ta: காயில் ஊசிக் குத்து போன்ற குறியும் உள்ளே வெள்ளைப் புழுக்களும் உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [fruit_fly_traps, remove_damaged_fruit]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: dieback
  name: {en: dieback, hi: डाईबैक, ta: நுனிக் கருகல் நோய்}
  aliases: [die back, twig blight, wither tip, उल्टा सूखा, ulta sukha, பின்னோக்கிக் காய்தல்]
  group: fungus
  crop_codes: [mango, citrus, rose, guava, cashew, cocoa, nutmeg]
  prevalence: 2
  symptom_codes: [twig_dieback, leaf_drop, leaf_drying, plant_death]
  question:
    en: Are twigs drying from the tip backwards, with no holes in them?
    hi: क्या टहनियां सिरे से पीछे की ओर सूख रही हैं और उनमें कोई छेद नहीं है?
    ta: துளை ஏதும் இல்லாமல் கிளைகள் நுனியிலிருந்து பின்னோக்கிக் காய்கின்றனவா?
  favouring_weather: [humid]
  index_signal: ndvi_decline
  practices: [prune_dead_wood, balanced_fertilizer]
  is_practice_first: true
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [model_written]

- code: gummosis
  name: {en: gummosis, hi: गोंदिया रोग, ta: பிசின் வடிதல் நோய்}
  aliases: [foot rot, गमोसिस, gondiya]
  group: fungus
  crop_codes: [citrus, mango, peach, plum, apricot]
  prevalence: 2
  symptom_codes: [gum_oozing, stem_rot, yellow_leaves, root_rot]
  question:
    en: Is gum oozing from cracked bark on the trunk?
    hi: क्या तने की फटी छाल से गोंद निकल रहा है?
    ta: அடிமரத்தின் வெடித்த பட்டையிலிருந்து பிசின் வடிகிறதா?
  favouring_weather: [rainy]
  index_signal: ndvi_patches
  practices: [clean_wound, improve_drainage]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [cibrc_fungicides, model_written]

- code: citrus_canker
  name: {en: canker, hi: कैंकर रोग, ta: சொறி நோய்}
  aliases: [citrus canker, कैंकर, திட்டு நோய், sori noi, kenkar, kankar rog, cankar, bacterial blight]
  group: bacteria
  crop_codes: [citrus]
  prevalence: 3
  symptom_codes: [fruit_spots, brown_spots, leaf_drop]
  question:
    en: Are there raised, corky brown spots with yellow rings on leaves and fruit?
    hi: क्या पत्तियों और फलों पर पीले घेरे वाले उभरे खुरदरे धब्बे हैं?
    ta: இலையிலும் காயிலும் மஞ்சள் வளையத்துடன் சொரசொரப்பான புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, rainy]
  practices: [prune_dead_wood]
  is_practice_first: true
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [cibrc_fungicides, model_written]

- code: citrus_psylla
  name: {en: psylla, hi: सिल्ला कीट, ta: சில்லிட் பூச்சி}
  aliases: [psyllid, सिल्ला, साइला]
  group: sucking_pest
  crop_codes: [citrus]
  prevalence: 2
  leading_crop_codes: [citrus]
  symptom_codes: [sticky_leaves, leaf_curl, dark_insects, flower_drop]
  question:
    en: Are small brown insects sitting tail-up on the new shoots?
    hi: क्या नई कोंपलों पर छोटे भूरे कीड़े पूंछ उठाकर बैठे हैं?
    ta: புதுத் தளிரில் சிறு பழுப்புப் பூச்சிகள் வாலைத் தூக்கியபடி உள்ளதா?
  favouring_weather: [warm]
  practices: [remove_infested_parts, yellow_traps]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: citrus_greening
  name: {en: greening, hi: ग्रीनिंग रोग, ta: பசுமை நோய்}
  aliases: [citrus decline, ग्रीनिंग]
  group: bacteria
  crop_codes: [citrus]
  prevalence: 1
  symptom_codes: [mosaic, small_fruit, twig_dieback]
  question:
    en: Are leaves unevenly blotched on some branches, with small lopsided fruit?
    hi: क्या कुछ डालियों की पत्तियां बेतरतीब चितकबरी हैं और फल छोटे व टेढ़े हैं?
    ta: சில கிளைகளில் இலைகள் சீரற்ற திட்டுகளுடனும், காய்கள் சிறுத்துக் கோணலாகவும் உள்ளதா?
  index_signal: ndvi_decline
  practices: [remove_virus_plants, clean_seed]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: citrus_butterfly
  name: {en: lemon butterfly, hi: नींबू की तितली, ta: எலுமிச்சை வண்ணத்துப்பூச்சி}
  aliases: [citrus butterfly, leaf eating caterpillar]
  group: caterpillar
  crop_codes: [citrus]
  prevalence: 2
  symptom_codes: [leaf_holes]
  question:
    en: Are caterpillars that look like bird droppings eating the new leaves?
    hi: क्या चिड़िया की बीट जैसी इल्लियां नई पत्तियां खा रही हैं?
    ta: பறவை எச்சம் போன்ற புழுக்கள் தளிரைத் தின்கின்றனவா?
  favouring_weather: [warm]
  practices: [handpick_larvae]
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [model_written]

- code: grape_flea_beetle
  name: {en: flea beetle, hi: उड़द्या भृंग, ta: தெள்ளு வண்டு}
  aliases: [udadya, फ्ली बीटल]
  group: beetle
  crop_codes: [grapes]
  prevalence: 2
  symptom_codes: [leaf_holes, dark_insects]
  question:
    en: Are small shiny beetles eating the buds after pruning?
    hi: क्या छंटाई के बाद छोटे चमकीले कीड़े कलियां खा रहे हैं?
    ta: கவாத்துக்குப் பின் சிறு பளபளப்பான வண்டுகள் மொட்டுகளைத் தின்கின்றனவா?
  favouring_weather: [warm]
  practices: [handpick_adults, clear_weeds]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]
