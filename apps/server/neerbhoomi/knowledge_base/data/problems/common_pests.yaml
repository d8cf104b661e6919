- code: aphid
  name: {en: aphid, hi: माहू, ta: அசுவினி}
  aliases: [aphids, afid, माहो, मोयला, चेपा, एफिड, mahu, mahoo, maho, moyla, chepa, அசுவிணி, அஸ்வினி, asuvini, aswini, moila, mowa, mahun]
  group: sucking_pest
  crop_codes: [chickpea, tomato, brinjal, chilli, sorghum, pearl_millet, finger_millet, cotton, groundnut, safflower, potato, maize, citrus, banana, sugarcane, soybean, sesame, okra, capsicum, pomegranate, pulses, seed_spices, gourds, cole_crops, rose, marigold, chrysanthemum, hibiscus, apple, peach, plum, spinach, mint, tobacco, taramira, carrot, colocasia, papaya, mango]
  prevalence: 2
  leading_crop_codes: [seed_spices, safflower, lentil, cowpea, beans, radish, turnip, taramira, peach, plum, lucerne, spinach, potato, chrysanthemum]
  symptom_codes: [green_insects, dark_insects, sticky_leaves, leaf_curl]
  question:
    en: Are soft green or black insects clustered on the tender shoots, with ants about?
    hi: क्या कोमल टहनियों पर नरम हरे या काले कीड़ों के गुच्छे हैं और चींटियां घूम रही हैं?
    ta: இளம் குருத்தில் பச்சை அல்லது கரும்பூச்சிகள் கூட்டமாக இருந்து, எறும்புகள் திரிகின்றனவா?
  favouring_weather: [cool]
  practices: [yellow_traps, remove_infested_parts, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, tnau_agriculture, model_written]

- code: whitefly
  name: {en: whitefly, hi: सफेद मक्खी, ta: வெள்ளை ஈ}
  aliases: [white fly, whiteflies, white flies, सफ़ेद मक्खी, सफेद मच्छर, safed makkhi, safed makhi, safed machhar, வெள்ளை ஈக்கள், vellai ee, sfed makhi, dholi makhi]
  group: sucking_pest
  crop_codes: [tomato, brinjal, chilli, green_gram, black_gram, soybean, potato, cassava, sunflower, castor, sugarcane, citrus, okra, pomegranate, capsicum, guar, gourds, cowpea, moth_bean, beans, papaya, guava, tobacco, mint, sesame, jasmine, hibiscus, betel_vine]
  prevalence: 2
  leading_crop_codes: [green_gram, black_gram, moth_bean, okra]
  symptom_codes: [white_insects, sticky_leaves, yellow_leaves, leaf_curl]
  question:
    en: Do tiny white flies rise from under the leaves when you shake a plant?
    hi: पौधा हिलाने पर क्या पत्तियों के नीचे से छोटी सफेद मक्खियां उड़ती हैं?
    ta: செடியை அசைத்தால் இலையின் அடியிலிருந்து சிறு வெள்ளை ஈக்கள் பறக்கின்றனவா?
  favouring_weather: [warm, dry]
  practices: [yellow_traps, clear_weeds, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, model_written]

- code: jassid
  name: {en: jassid, hi: हरा तेला, ta: பச்சைத் தத்துப்பூச்சி}
  aliases: [jassids, leafhopper, leaf hopper, तेला, जैसिड, हरा मच्छर, hara tela, tela, hara machhar, தத்துப்பூச்சி, thathu poochi, plant hopper, hoppers]
  group: sucking_pest
  crop_codes: [brinjal, groundnut, potato, sunflower, castor, soybean, green_gram, black_gram, sesame, okra, tomato, chilli, cucumber, guar, cowpea, bitter_gourd, bottle_gourd, moth_bean, beans, pigeon_pea, capsicum]
  prevalence: 2
  leading_crop_codes: [guar, okra]
  symptom_codes: [green_insects, tip_burn, leaf_curl, yellow_leaves]
  question:
    en: Are the leaf edges yellow and curled, with green insects walking sideways beneath?
    hi: क्या पत्तियों के किनारे पीले और मुड़े हैं और नीचे तिरछे चलने वाले हरे कीड़े हैं?
    ta: இலை ஓரம் மஞ்சளாகிச் சுருண்டு, அடியில் பக்கவாட்டில் நகரும் பச்சைப் பூச்சிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [yellow_traps, limit_nitrogen]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, model_written]

- code: thrips
  name: {en: thrips, hi: थ्रिप्स, ta: இலைப்பேன்}
  aliases: [thrip, thirps, थ्रिप, चुरड़ा, churda, இலைப் பேன், ilai pen, ilaipen, trips, thirips, thripes]
  group: sucking_pest
  crop_codes: [groundnut, green_gram, black_gram, tomato, brinjal, grapes, mango, citrus, tea, turmeric, potato, banana, okra, pomegranate, capsicum, garlic, rose, gourds, seed_spices, guar, cowpea, pea, sunflower, castor, apple, cardamom, cashew, marigold, chrysanthemum, gladiolus, tuberose, jasmine, strawberry]
  prevalence: 2
  leading_crop_codes: [garlic, cardamom, rose, capsicum, grapes]
  symptom_codes: [silver_streaks, leaf_curl, insects, flower_drop]
  question:
    en: When you tap a shoot over white paper, do tiny slender insects fall on it?
    hi: सफेद कागज़ पर टहनी झाड़ने से क्या बारीक लंबे कीड़े गिरते हैं?
    ta: வெள்ளைத் தாளின் மேல் குருத்தைத் தட்டினால் நுண்ணிய பூச்சிகள் விழுகின்றனவா?
  favouring_weather: [hot, dry]
  practices: [blue_traps, clear_weeds]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, model_written]

- code: red_spider_mite
  name: {en: red spider mite, hi: लाल मकड़ी, ta: செஞ்சிலந்தி}
  aliases: [spider mite, red mite, lal makdi, சிவப்புச் சிலந்தி, mite, mites, मकड़ी, माइट, makdi, சிலந்தி, silanthi]
  group: mite
  secondary_group: sucking_pest
  crop_codes: [tea, brinjal, tomato, cotton, cassava, grapes, citrus, okra, apple, jasmine, rose, gourds, potato, soybean, castor, marigold, chrysanthemum, beans, papaya, mango, ber, pomegranate, strawberry, arecanut, drumstick]
  prevalence: 2
  leading_crop_codes: [apple]
  symptom_codes: [webbing, red_leaves, white_spots, yellow_leaves]
  question:
    en: Are the leaves finely speckled, with tiny moving red dots or fine webs?
    hi: क्या पत्तियों पर बारीक चित्तियां हैं और चलते हुए लाल बिंदु या महीन जाले दिखते हैं?
    ta: இலையில் நுண் புள்ளிகளும், நகரும் சிவப்புப் புள்ளிகள் அல்லது மெல்லிய வலையும் உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_decline
  practices: [wash_leaves, spare_predators]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, tnau_horticulture, model_written]

- code: mealybug
  name: {en: mealybug, hi: मिलीबग, ta: மாவுப்பூச்சி}
  aliases: [mealy bug, mealybugs, milibug, मिली बग, மாவுப் பூச்சி, maavu poochi, mavu poochi]
  group: sucking_pest
  crop_codes: [cotton, grapes, cassava, citrus, sugarcane, brinjal, tomato, coconut, papaya, guava, okra, pomegranate, custard_apple, hibiscus, rose, sapota, amla, jackfruit, pineapple, tuberose, coffee, cocoa, ber, fig, betel_vine]
  prevalence: 2
  leading_crop_codes: [papaya, custard_apple, hibiscus]
  symptom_codes: [white_insects, sticky_leaves, small_leaves]
  question:
    en: Are shoots covered with white, cottony insects that do not fly?
    hi: क्या टहनियों पर रुई जैसे सफेद कीड़े चिपके हैं जो उड़ते नहीं?
    ta: குருத்தில் பறக்காத, பஞ்சு போன்ற வெள்ளைப் பூச்சிகள் ஒட்டியுள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_patches
  practices: [remove_infested_parts, clear_weeds, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [cibrc_insecticides, model_written]

- code: tobacco_caterpillar
  name: {en: tobacco caterpillar, hi: तंबाकू की इल्ली, ta: புரோடீனியா புழு}
  aliases: [spodoptera, prodenia, leaf eating caterpillar, defoliator, पत्ती खाने वाली इल्ली, tambaku illi, புகையிலைப் புழு, இலை தின்னும் புழு, புரோடீனியா, defoliators, leaf caterpillar, leaf eating worm]
  group: caterpillar
  crop_codes: [soybean, groundnut, castor, sunflower, cotton, chilli, tomato, cabbage, cauliflower, green_gram, black_gram, onion, potato, banana, cucumber, watermelon, okra, capsicum, tobacco, chickpea, pigeon_pea, cowpea, guar, brinjal, berseem, lucerne, mint, colocasia, spinach, beetroot, radish, broccoli, sweet_potato, fenugreek, coriander, garlic, rose, marigold]
  prevalence: 2
  leading_crop_codes: [tobacco, mint]
  occasional_crop_codes: [garlic, coriander, fenugreek, rose, brinjal, guar, chickpea, pigeon_pea]
  symptom_codes: [leaf_holes, fruit_holes]
  question:
    en: Are young caterpillars feeding in groups and leaving the leaves like lace?
    hi: क्या छोटी इल्लियां झुंड में खाकर पत्तियों को जाली जैसा कर रही हैं?
    ta: இளம் புழுக்கள் கூட்டமாகத் தின்று இலையைச் சல்லடை ஆக்குகின்றனவா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [handpick_larvae, pheromone_traps, bird_perches]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: hairy_caterpillar
  name: {en: hairy caterpillar, hi: रोएंदार इल्ली, ta: கம்பளிப் புழு}
  aliases: [red hairy caterpillar, bihar hairy caterpillar, कातरा, कंबल कीट, बालदार सुंडी, katra, சிவப்புக் கம்பளிப் புழு, kambali puzhu]
  group: caterpillar
  crop_codes: [groundnut, sesame, sunflower, castor, soybean, green_gram, black_gram, mustard, pearl_millet, jute, mint, drumstick, cowpea, guar, moth_bean]
  prevalence: 1
  symptom_codes: [hairy_larvae, leaf_holes]
  question:
    en: Are the caterpillars covered with long hairs?
    hi: क्या इल्लियों के शरीर पर लंबे बाल हैं?
    ta: புழுக்களின் உடலில் நீண்ட முடிகள் உள்ளதா?
  favouring_weather: [rainy]
  index_signal: ndvi_decline
  practices: [remove_infested_parts, light_trap, summer_ploughing]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [model_written]

- code: leaf_miner
  name: {en: leaf miner, hi: पत्ती सुरंगक, ta: இலைத் துளைப்பான்}
  aliases: [leafminer, leaf minor, लीफ माइनर, सुरंगी कीट, surangi keet]
  group: fly
  crop_codes: [tomato, pea, mustard, castor, citrus, gourds, beans, cowpea, chrysanthemum, marigold, fenugreek]
  prevalence: 2
  leading_crop_codes: [citrus]
  symptom_codes: [leaf_tunnels, silver_streaks, leaf_curl]
  question:
    en: Are there winding white trails inside the leaves?
    hi: क्या पत्तियों के अंदर टेढ़ी-मेढ़ी सफेद लकीरें हैं?
    ta: இலையின் உள்ளே வளைந்து செல்லும் வெள்ளைக் கோடுகள் உள்ளதா?
  favouring_weather: [warm]
  practices: [remove_infested_parts, spare_predators]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: cutworm
  name: {en: cutworm, hi: कटुआ इल्ली, ta: வெட்டுப்புழு}
  aliases: [cut worm, कटुआ, कटवर्म, katua, vettu puzhu]
  group: caterpillar
  secondary_group: soil_pest
  crop_codes: [chickpea, potato, maize, cabbage, cauliflower, pea, lentil, tomato, onion, tobacco, chilli, wheat, green_gram, black_gram, mint, poppy]
  prevalence: 1
  symptom_codes: [cut_plants, seedling_death]
  question:
    en: Are seedlings cut at ground level overnight, with a curled grey larva in the soil?
    hi: क्या रात में पौधे ज़मीन के पास से कट जाते हैं और मिट्टी में गोल मुड़ी इल्ली मिलती है?
    ta: இரவில் செடிகள் தரையோடு வெட்டப்பட்டு, மண்ணில் சுருண்ட புழு உள்ளதா?
  favouring_weather: [cool]
  index_signal: ndvi_patches
  practices: [irrigate_against_pest, handpick_larvae, summer_ploughing]
  remedies:
    - {ingredient: metarhizium, method: soil}
  sources: [model_written]

- code: termite
  name: {en: termites, hi: दीमक, ta: கரையான்}
  aliases: [termite, white ants, उदई, deemak, dimak, dimag keet, karaiyan, karayan, udai, udhai, siyonk, termit, dimk, deemag]
  group: soil_pest
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 2
  occasional_crop_codes: [gourds, cole_crops, flowers, fruit_vegetables, onion, garlic, banana, papaya]
  symptom_codes: [roots_eaten, plant_death, wilting]
  question:
    en: Do dried plants pull up easily, with chewed roots and soil packed inside?
    hi: क्या सूखे पौधे आसानी से उखड़ते हैं और उनकी जड़ें कटी व मिट्टी से भरी हैं?
    ta: காய்ந்த செடி எளிதில் பிடுங்க வந்து, வேர் அரிக்கப்பட்டு மண் நிறைந்துள்ளதா?
  favouring_weather: [dry]
  index_signal: ndvi_patches
  practices: [irrigate_against_pest, rotted_manure, neem_cake]
  remedies:
    - {ingredient: metarhizium, method: soil}
  sources: [cibrc_insecticides, pau_kharif, model_written]

- code: white_grub
  name: {en: white grub, hi: सफेद लट, ta: வேர்ப்புழு}
  aliases: [root grub, whitegrub, सफेद गिडार, गिडार, safed lat, safed gidar, வேர்ப் புழு, வெள்ளைப் புழு, ver puzhu, gidar, kurmula, humni]
  group: soil_pest
  secondary_group: beetle
  crop_codes: [groundnut, sugarcane, soybean, potato, pearl_millet, maize, chilli, onion, garlic, ginger, turmeric, arecanut, coconut, apple, mint, sorghum]
  prevalence: 2
  occasional_crop_codes: [garlic, onion, mint, ginger, turmeric, apple, coconut, sorghum]
  symptom_codes: [roots_eaten, dead_patches, wilting]
  question:
    en: Are there fat, white, C-shaped grubs in the soil under wilted plants?
    hi: क्या मुरझाए पौधों के नीचे मिट्टी में मोटी, सफेद, मुड़ी हुई लटें हैं?
    ta: வாடிய செடியின் அடி மண்ணில் தடித்த, வளைந்த வெள்ளைப் புழுக்கள் உள்ளதா?
  favouring_weather: [rainy]
  index_signal: ndvi_patches
  practices: [light_trap, rotted_manure, summer_ploughing]
  remedies:
    - {ingredient: metarhizium, method: soil}
  sources: [model_written]

- code: nematode
  name: {en: nematodes, hi: सूत्रकृमि, ta: நூற்புழு}
  aliases: [nematode, root knot nematode, root knot, निमेटोड, नेमाटोड, जड़ गांठ रोग, मोल्या, sutrakrimi, வேர் முடிச்சு நூற்புழு, noorpuzhu]
  group: soil_pest
  crop_codes: [tomato, banana, turmeric, potato, rice, wheat, barley, citrus, grapes, fruit_vegetables, gourds, carrot, guava, pomegranate, papaya, tuberose, gladiolus, ginger, black_pepper, tobacco]
  prevalence: 1
  symptom_codes: [root_knots, stunting, yellow_leaves, wilting]
  question:
    en: Do the stunted plants have knots or dark sores on their roots?
    hi: क्या बौने पौधों की जड़ों पर गांठें या काले घाव हैं?
    ta: வளர்ச்சி குன்றிய செடியின் வேரில் முடிச்சுகள் அல்லது கரும்புண்கள் உள்ளதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [neem_cake, summer_ploughing]
  remedies:
    - {ingredient: paecilomyces, method: soil}
  sources: [model_written]

- code: grasshopper
  name: {en: grasshoppers and locusts, hi: टिड्डा और टिड्डी, ta: வெட்டுக்கிளி}
  aliases: [grasshopper, grass hopper, locust, locusts, टिड्डा, टिड्डी, फड़का, tidda, tiddi, fadka, vettukili]
  group: beetle
  crop_codes: [rice, sugarcane, cereals]
  prevalence: 1
  symptom_codes: [leaf_holes, green_insects]
  question:
    en: Are large jumping insects eating the leaves from the edges?
    hi: क्या बड़े उछलने वाले कीड़े पत्तियों को किनारों से खा रहे हैं?
    ta: பெரிய தாவும் பூச்சிகள் இலையை ஓரத்திலிருந்து தின்கின்றனவா?
  favouring_weather: [warm]
  index_signal: ndvi_decline
  practices: [report_locusts, bird_perches]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: rats
  name: {en: rats, hi: चूहे, ta: எலி}
  aliases: [rat, rodent, rodents, mice, चूहा, चूहों, chuha, chuhe, chuho, எலிகள், எலித் தொல்லை, eli, eli thollai]
  group: animal
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 1
  symptom_codes: [cut_plants]
  question:
    en: Are there burrows in the bunds and gnawed stems or fruit nearby?
    hi: क्या मेड़ में बिल हैं और पास में तने या फल कुतरे हुए हैं?
    ta: வரப்பில் வளைகளும், அருகே கடிக்கப்பட்ட தண்டு அல்லது காய்களும் உள்ளதா?
  index_signal: ndvi_patches
  practices: [rat_control, bait_safety]
  sources: [model_written]

- code: wild_animals
  name: {en: wild animals, hi: जंगली जानवर, ta: காட்டு விலங்குகள்}
  aliases: [wild boar, wild pig, nilgai, blue bull, monkey, monkeys, stray cattle, नीलगाय, जंगली सूअर, बंदर, आवारा पशु, neelgai, jangli suar, awara pashu, காட்டுப்பன்றி, காட்டுப் பன்றி, குரங்கு, kattu panri, ghodparas, rojda, rojada, suar, bandar, घोड़परास, रोजड़ा]
  group: animal
  crop_codes: [wheat, rice, cereals, pulses, oilseeds, cash_crops, seed_spices, fruit_vegetables, gourds, cole_crops, root_crops, flowers, fruit_trees, plantation_trees]
  prevalence: 1
  symptom_codes: [cut_plants]
  question:
    en: Is the crop trampled or dug up, with footprints around?
    hi: क्या फसल रौंदी या खोदी गई है और आसपास पैरों के निशान हैं?
    ta: பயிர் மிதிபட்டு அல்லது தோண்டப்பட்டு, கால்தடங்கள் உள்ளதா?
  index_signal: ndvi_patches
  practices: [fence_field]
  sources: [model_written]

- code: birds
  name: {en: birds, hi: पक्षी, ta: பறவைகள்}
  aliases: [bird damage, parrots, peacock, तोते, चिड़िया, pakshi, chidiya, மயில், கிளி, mayil]
  group: animal
  crop_codes: [maize, sorghum, pearl_millet, finger_millet, sunflower, rice, grapes, groundnut, wheat, guava, pomegranate]
  prevalence: 1
  symptom_codes: [empty_grains]
  question:
    en: Is grain pecked out of the heads, mostly at the field's edges?
    hi: क्या दाने चुगे हुए हैं, खासकर खेत के किनारों पर?
    ta: வயல் ஓரங்களில் மணிகள் கொத்தப்பட்டுள்ளதா?
  practices: [scare_birds]
  sources: [model_written]

- code: snails
  name: {en: snails, hi: घोंघे, ta: நத்தை}
  aliases: [snail, slug, slugs, घोंघा, ghongha, nathai]
  group: animal
  crop_codes: [rice, soybean, banana, cabbage, cauliflower, grapes, papaya, marigold, arecanut]
  prevalence: 1
  symptom_codes: [leaf_holes, cut_plants]
  question:
    en: Are there shiny slime trails near the eaten plants?
    hi: क्या खाए हुए पौधों के पास चमकीली लार की लकीरें हैं?
    ta: தின்னப்பட்ட செடிகளின் அருகே பளபளப்பான பிசின் தடங்கள் உள்ளதா?
  favouring_weather: [rainy]
  practices: [snail_traps, clear_weeds]
  sources: [model_written]
