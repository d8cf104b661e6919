- code: cereal_mite
  name: {en: leaf mite, hi: पत्ती की मकड़ी, ta: இலைச் சிலந்தி}
  aliases: [mite, mites, panicle mite, sheath mite, brown wheat mite, makdi, मकड़ी, silanthi, சிலந்தி]
  group: mite
  crop_codes: [rice, wheat, sorghum, sugarcane]
  prevalence: 1
  symptom_codes: [white_spots, webbing, leaf_drying]
  question:
    en: Are the leaves finely speckled, with moving dots on their underside?
    hi: क्या पत्तियों पर बारीक चित्तियां हैं और नीचे बिंदु जैसे जीव चल रहे हैं?
    ta: இலைகளில் நுண்ணிய புள்ளிகளும், அடியில் நகரும் சிறு பூச்சிகளும் உள்ளதா?
  practices: [clear_weeds, spare_predators]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: woolly_aphid
  name: {en: woolly aphid, hi: ऊनी माहू, ta: பஞ்சு அசுவினி}
  aliases: [wooly aphid, woolly aphids, wolly aphid, woolly aphis, lokri mava, वूली एफिड, panju asuvini]
  group: sucking_pest
  crop_codes: [apple, sugarcane]
  prevalence: 2
  leading_crop_codes: [apple]
  symptom_codes: [white_insects, sticky_leaves, black_powder]
  question:
    en: Are the insects packed together under white, woolly fluff?
    hi: क्या कीड़े सफेद रुई जैसी परत के नीचे झुंड में चिपके हैं?
    ta: வெள்ளைப் பஞ்சு போன்ற படலத்தின் கீழ் பூச்சிகள் கூட்டமாக உள்ளதா?
  practices: [remove_infested_parts, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [model_written]

- code: scale_insect
  name: {en: scale insect, hi: शल्क कीट, ta: செதில் பூச்சி}
  aliases: [scale, scales, scale insects, san jose scale, shalk keet, स्केल, sethil poochi]
  group: sucking_pest
  crop_codes: [citrus, pomegranate, apple, pear, peach, plum, mango, guava, sapota, rose, sugarcane, coconut, arecanut, coffee, black_pepper, betel_vine]
  prevalence: 1
  leading_crop_codes: [black_pepper]
  symptom_codes: [dark_insects, twig_dieback, sticky_leaves]
  question:
    en: Are small, hard bumps that do not move stuck to the twigs or leaves?
    hi: क्या टहनियों या पत्तियों पर न हिलने वाली छोटी सख्त पपड़ियां चिपकी हैं?
    ta: கிளை அல்லது இலையில் அசையாத சிறு கடினமான செதில்கள் ஒட்டியுள்ளதா?
  practices: [remove_infested_parts, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: verticillium}
  sources: [model_written]

- code: ants
  name: {en: ants, hi: चींटियां, ta: எறும்பு}
  aliases: [ant, red ants, black ants, chinti, cheenti, chiti, चींटी, चीटी, erumbu, எறும்புகள்]
  group: soil_pest
  crop_codes: [fruit_vegetables, gourds, fruit_trees, flowers, coconut, groundnut, maize, sugarcane, potato, cowpea]
  prevalence: 1
  symptom_codes: [dark_insects, sticky_leaves, roots_eaten]
  question:
    en: Are ants running in lines up the plants or nesting at their base?
    hi: क्या चींटियां कतार में पौधों पर चढ़ रही हैं या जड़ के पास बिल बना रही हैं?
    ta: எறும்புகள் வரிசையாகச் செடியில் ஏறுகின்றனவா, அல்லது அடியில் புற்று வைத்துள்ளனவா?
  practices: [flood_ant_nests, neem_cake]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: leaf_webber
  name: {en: leaf webber, hi: पत्ती लपेटक, ta: இலை பிணைக்கும் புழு}
  aliases: [leaf folder, leaffolder, leaf roller, webber, patta lapet, patti lapetak, पत्ता लपेट, இலை சுருட்டுப் புழு, ilai suruttu puzhu]
  group: caterpillar
  crop_codes: [pigeon_pea, green_gram, black_gram, soybean, okra, cotton, brinjal, cabbage, cauliflower, turmeric, ginger, sapota, litchi, cashew, drumstick, jasmine, spinach]
  prevalence: 1
  leading_crop_codes: [sapota, drumstick]
  symptom_codes: [folded_leaves, webbing, leaf_holes]
  question:
    en: Are leaves rolled or tied together with silk, with a caterpillar inside?
    hi: क्या पत्तियां जाले से लिपटी या जुड़ी हैं और अंदर इल्ली है?
    ta: இலைகள் நூலால் சுருட்டப்பட்டு அல்லது பிணைக்கப்பட்டு, உள்ளே புழு உள்ளதா?
  practices: [remove_infested_parts, light_trap]
  remedies:
    - {ingredient: bacillus_thuringiensis}
    - {ingredient: neem}
  sources: [model_written]

- code: hadda_beetle
  name: {en: hadda beetle, hi: हड्डा भृंग, ta: புள்ளி வண்டு}
  aliases: [epilachna, epilachna beetle, spotted beetle, hadda, हड्डा बीटल, pulli vandu]
  group: beetle
  crop_codes: [brinjal, potato, bitter_gourd, pointed_gourd]
  prevalence: 1
  symptom_codes: [leaf_holes, leaf_drying]
  question:
    en: Are spotted beetles or spiny yellow grubs scraping the leaves to a net?
    hi: क्या चित्तीदार भृंग या कांटेदार पीले कीड़े पत्तियों को खुरचकर जाली बना रहे हैं?
    ta: புள்ளி வண்டுகள் அல்லது முள்ளுள்ள மஞ்சள் புழுக்கள் இலையைச் சுரண்டி வலை போல ஆக்குகின்றனவா?
  practices: [handpick_adults]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: blister_beetle
  name: {en: blister beetle, hi: फफोला भृंग, ta: பூ வண்டு}
  aliases: [flower beetle, ब्लिस्टर बीटल, poo vandu]
  group: beetle
  crop_codes: [pigeon_pea, green_gram, black_gram, cowpea, okra, pearl_millet]
  prevalence: 1
  symptom_codes: [dark_insects, flower_drop]
  question:
    en: Are large red and black beetles eating the flowers?
    hi: क्या लाल-काले बड़े भृंग फूल खा रहे हैं?
    ta: சிவப்பும் கருப்புமான பெரிய வண்டுகள் பூக்களைத் தின்கின்றனவா?
  practices: [net_beetles]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: ash_weevil
  name: {en: ash weevil, hi: स्लेटी घुन, ta: சாம்பல் கூன்வண்டு}
  aliases: [grey weevil, leaf weevil, myllocerus, sambal vandu]
  group: beetle
  crop_codes: [brinjal, cotton, soybean, drumstick]
  prevalence: 1
  symptom_codes: [leaf_holes, roots_eaten, wilting]
  question:
    en: Are grey weevils cutting notches in the edges of the leaves?
    hi: क्या स्लेटी रंग के घुन पत्तियों के किनारे कुतर रहे हैं?
    ta: சாம்பல் நிற வண்டுகள் இலை ஓரங்களைக் கடித்துத் தின்கின்றனவா?
  practices: [neem_cake, handpick_adults]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: tree_shoot_borer
  name: {en: shoot borer, hi: प्ररोह छेदक, ta: குருத்துத் துளைப்பான்}
  aliases: [twig borer, tip borer, टहनी छेदक]
  group: borer
  crop_codes: [mango, litchi, jackfruit, cashew]
  prevalence: 1
  symptom_codes: [dead_heart, twig_dieback, stem_holes]
  question:
    en: Are tender shoots wilting, with a tunnel inside them?
    hi: क्या कोमल टहनियां मुरझा रही हैं और उनके अंदर सुरंग है?
    ta: இளம் குருத்துகள் வாடி, உள்ளே துளை உள்ளதா?
  practices: [remove_infested_parts]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: leaf_gall
  name: {en: leaf gall, hi: पत्ती की गांठ, ta: இலை முடிச்சு}
  aliases: [gall, galls, leaf galls, gall midge, shoot gall, पत्तियों पर गांठ]
  group: fly
  crop_codes: [mango, jamun, amla, eucalyptus]
  prevalence: 1
  symptom_codes: [leaf_spots, leaf_curl, leaf_drop]
  question:
    en: Are the leaves covered with small raised warts?
    hi: क्या पत्तियों पर मस्से जैसे छोटे उभरे दाने हैं?
    ta: இலைகளில் மரு போன்ற சிறு கொப்புளங்கள் உள்ளதா?
  practices: [remove_infested_parts]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: fruit_sucking_moth
  name: {en: fruit-sucking moth, hi: फल चूसक पतंगा, ta: பழம் உறிஞ்சும் அந்துப்பூச்சி}
  aliases: [fruit sucking moth, fruit piercing moth, fruit moth]
  group: sucking_pest
  crop_codes: [citrus, pomegranate]
  prevalence: 1
  symptom_codes: [fruit_holes, fruit_drop, fruit_rot]
  question:
    en: Do ripening fruits have a pinhole with rot around it, and no larva inside?
    hi: क्या पकते फलों में सुई जैसा छेद और उसके आसपास सड़न है, पर अंदर कीड़ा नहीं?
    ta: பழுக்கும் பழத்தில் ஊசித் துளையும் சுற்றி அழுகலும் இருந்து, உள்ளே புழு இல்லையா?
  practices: [bag_fruit, remove_damaged_fruit]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: jasmine_blossom_midge
  name: {en: blossom midge, hi: कली की मक्खी, ta: மொட்டு ஈ}
  aliases: [midge, bud midge, violet bud, mottu ee]
  group: fly
  crop_codes: [jasmine, tuberose]
  prevalence: 2
  symptom_codes: [malformed_flowers, flower_drop]
  question:
    en: Do the buds turn violet and dry before they open?
    hi: क्या कलियां खिलने से पहले बैंगनी होकर सूख जाती हैं?
    ta: மொட்டுகள் விரியும் முன் ஊதா நிறமாகிக் காய்கின்றனவா?
  practices: [remove_infested_parts, yellow_traps]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: dodder
  name: {en: dodder, hi: अमरबेल, ta: தங்கக் கொடி}
  aliases: [cuscuta, amarbel, amar bel, अमर बेल, கஸ்குட்டா]
  group: soil_pest
  crop_codes: [lucerne, berseem, linseed, lentil, black_gram, green_gram, onion]
  prevalence: 1
  symptom_codes: [stunting, dead_patches]
  question:
    en: Are leafless yellow threads twining over the plants?
    hi: क्या बिना पत्ती के पीले धागे पौधों पर लिपटे हैं?
    ta: இலையில்லாத மஞ்சள் நூல் போன்ற கொடி செடிகளைச் சுற்றியுள்ளதா?
  practices: [pull_parasite, clean_seed]
  sources: [model_written]
