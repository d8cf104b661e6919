- code: okra_shoot_borer
  name: {en: shoot and fruit borer, hi: तना और फल छेदक, ta: தண்டு மற்றும் காய்த் துளைப்பான்}
  aliases: [fruit borer, shoot borer, fruit and shoot borer, pod borer, spotted bollworm, फल छेदक, फल बेधक, तना छेदक, fal chedak, phal chhedak, காய்ப்புழு, காய்த் துளைப்பான், kai puzhu, stem borer]
  group: borer
  secondary_group: caterpillar
  crop_codes: [okra]
  prevalence: 3
  symptom_codes: [fruit_holes, wilting, stem_holes]
  question:
    en: Are shoot tips drooping, and are the pods bent, with holes plugged by droppings?
    hi: क्या कोंपलें लटक रही हैं और फलियाँ टेढ़ी हैं, जिनके छेदों में मल भरा है?
    ta: குருத்து வாடித் தொங்கி, காய்கள் வளைந்து, துளைகளில் எச்சம் அடைத்துள்ளதா?
  favouring_weather: [warm]
  practices: [remove_damaged_fruit, pheromone_traps]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [model_written]

- code: okra_yellow_vein_mosaic
  name: {en: yellow vein mosaic, hi: पीला शिरा मोज़ेक, ta: மஞ்சள் நரம்புத் தேமல்}
  aliases: [yellow mosaic, mosaic, yvmv, vein clearing, पीला मोज़ेक, पीत शिरा, पीलिया, peela mosaic, piliya, மஞ்சள் தேமல், manjal themal, ymv, yellow mosaic virus]
  group: virus
  crop_codes: [okra]
  prevalence: 3
  symptom_codes: [yellow_leaves, mosaic, small_fruit]
  question:
    en: Have the veins turned into a bright yellow net on a green leaf?
    hi: क्या हरी पत्ती पर नसें चमकीले पीले जाल जैसी हो गई हैं?
    ta: பச்சை இலையில் நரம்புகள் மட்டும் மஞ்சள் வலை போல மாறியுள்ளதா?
  favouring_weather: [warm]
  practices: [remove_virus_plants, yellow_traps, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: cumin_blight
  name: {en: blight, hi: झुलसा रोग, ta: கருகல் நோய்}
  aliases: [alternaria, leaf blight, झुलसा, ब्लाइट, कालिया, चरमा, चरमी, jhulsa, kaliya, kaliyo, charmi, charma]
  group: fungus
  crop_codes: [cumin, coriander, fennel, ajwain]
  prevalence: 3
  symptom_codes: [black_spots, leaf_drying, brown_spots, tip_burn]
  question:
    en: After cloudy days, did the tips turn dark brown and bend over?
    hi: क्या बादल वाले दिनों के बाद पौधों के सिरे काले-भूरे होकर झुक गए हैं?
    ta: மேகமூட்டமான நாட்களுக்குப் பின் நுனிகள் கரும்பழுப்பாகி வளைந்துள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_patches
  practices: [limit_nitrogen, keep_leaves_dry, rotate_crops]
  remedies:
    - {ingredient: pseudomonas, crop_codes: [coriander, fennel, ajwain]}
  sources: [model_written]

- code: coriander_stem_gall
  name: {en: stem gall, hi: लौंगिया रोग, ta: தண்டு முடிச்சு நோய்}
  aliases: [लौंगिया, लोंगिया, longiya, laungiya, longia]
  group: fungus
  crop_codes: [coriander]
  prevalence: 2
  symptom_codes: [malformed_flowers, discoloured_grain]
  question:
    en: Are there blister-like swellings on the stems, and are the seeds long and swollen like cloves?
    hi: क्या तनों पर फफोले जैसी गांठें हैं और दाने लौंग की तरह लंबे और फूले हैं?
    ta: தண்டில் கொப்புளம் போன்ற வீக்கமும், விதைகள் கிராம்பு போல நீண்டும் உள்ளதா?
  favouring_weather: [cool, humid]
  practices: [remove_sick_plants, clean_seed, rotate_crops]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: seed_treatment}
  sources: [model_written]

- code: apple_scab
  name: {en: scab, hi: स्कैब रोग, ta: சொறி நோய்}
  aliases: [स्कैब]
  group: fungus
  crop_codes: [apple]
  prevalence: 3
  symptom_codes: [fruit_spots, black_spots, leaf_drop, fruit_cracking]
  question:
    en: Are there velvety olive spots on the leaves and dark, corky spots on the fruit?
    hi: क्या पत्तियों पर मखमली जैतूनी धब्बे और फलों पर काले खुरदरे धब्बे हैं?
    ta: இலையில் வெல்வெட் போன்ற கரும்பச்சைப் புள்ளிகளும் பழத்தில் சொரசொரப்பான கரும்புள்ளிகளும் உள்ளதா?
  favouring_weather: [cool, rainy]
  practices: [remove_diseased_leaves, open_canopy]
  sources: [model_written]

- code: pomegranate_fruit_borer
  name: {en: fruit borer, hi: फल छेदक, ta: பழத் துளைப்பான்}
  aliases: [फल बेधक, fal chedak, phal chhedak, காய்ப்புழு, காய்த் துளைப்பான்]
  group: borer
  secondary_group: caterpillar
  crop_codes: [pomegranate, guava, litchi, amla, ber, sapota, tamarind]
  prevalence: 3
  occasional_crop_codes: [sapota, ber]
  symptom_codes: [fruit_holes, fruit_rot, fruit_drop]
  question:
    en: Does the fruit have a round hole with dark droppings coming out?
    hi: क्या फल में गोल छेद है जिससे काला मल निकल रहा है?
    ta: பழத்தில் வட்டத் துளை இருந்து, அதிலிருந்து கரிய எச்சம் வருகிறதா?
  practices: [remove_damaged_fruit, clear_weeds]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: pomegranate_fruit_spot
  name: {en: leaf and fruit spot, hi: पत्ती और फल धब्बा रोग, ta: இலை மற்றும் பழப்புள்ளி நோய்}
  aliases: [leaf spot, fruit spot, cercospora, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, fruit rot, anthracnose]
  group: fungus
  crop_codes: [pomegranate]
  prevalence: 3
  symptom_codes: [fruit_spots, black_spots, brown_spots, leaf_drop]
  question:
    en: Are the spots on leaves and fruit dry and dark, not oily?
    hi: क्या पत्तियों और फलों के धब्बे सूखे और काले हैं, तेलिया नहीं?
    ta: இலையிலும் பழத்திலும் உள்ள புள்ளிகள் எண்ணெய்ப் பசையின்றி உலர்ந்து கருப்பாக உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_diseased_leaves, open_canopy]
  sources: [model_written]

- code: gourd_caterpillar
  name: {en: leaf and fruit caterpillar, hi: पत्ती और फल की इल्ली, ta: இலை மற்றும் காய்ப் புழு}
  aliases: [diaphania, fruit borer, फल छेदक, fal chedak, காய்ப்புழு]
  group: caterpillar
  secondary_group: borer
  crop_codes: [bitter_gourd, gourds]
  prevalence: 2
  symptom_codes: [leaf_holes, folded_leaves, fruit_holes]
  question:
    en: Are green caterpillars with two white stripes folding the leaves or scraping the fruit?
    hi: क्या दो सफेद धारियों वाली हरी इल्ली पत्तियाँ मोड़ रही है या फल खुरच रही है?
    ta: இரு வெள்ளைக் கோடுள்ள பச்சைப் புழு இலையை மடக்குகிறதா அல்லது காயைச் சுரண்டுகிறதா?
  practices: [handpick_larvae, remove_damaged_fruit]
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [model_written]

- code: jasmine_budworm
  name: {en: budworm, hi: कली छेदक, ta: மொட்டுப் புழு}
  aliases: [bud worm, bud borer, மொக்குப் புழு, மொட்டுத் துளைப்பான், mottu puzhu, mokku puzhu]
  group: caterpillar
  secondary_group: borer
  crop_codes: [jasmine, sapota, tuberose]
  prevalence: 3
  occasional_crop_codes: [tuberose]
  symptom_codes: [flower_drop, webbing, fruit_holes]
  question:
    en: Are the buds bored and webbed together, with a green caterpillar inside?
    hi: क्या कलियों में छेद हैं, वे जाले से जुड़ी हैं और अंदर हरी इल्ली है?
    ta: மொட்டுகள் துளைக்கப்பட்டு நூலால் பின்னப்பட்டு, உள்ளே பச்சைப் புழு உள்ளதா?
  practices: [remove_infested_parts, light_trap]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [model_written]
