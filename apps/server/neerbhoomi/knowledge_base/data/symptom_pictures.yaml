# The app draws each picture; components/pictures/SymptomPicture.tsx has the same codes.
- code: wet_patch
  label: {en: 'Wet, from the edge', hi: 'गीला, किनारे से', ta: 'ஈரத் திட்டு, ஓரத்திலிருந்து'}
  problem_codes: [late_blight]
- code: ring_spots
  label: {en: 'Dry, with rings', hi: 'सूखे, छल्लेदार धब्बे', ta: 'வளையப் புள்ளிகள்'}
  problem_codes: [early_blight, alternaria_blight]
- code: round_spots
  label: {en: 'Round dark spots', hi: 'गोल गहरे धब्बे', ta: 'வட்டக் கரும்புள்ளிகள்'}
  problem_codes: [groundnut_tikka, vegetable_leaf_spot, pulse_leaf_spot, cotton_leaf_spot, turmeric_leaf_spot, citrus_canker, fruit_anthracnose, pomegranate_fruit_spot]
- code: angular_spots
  label: {en: 'Patches between veins', hi: 'नसों के बीच चकत्ते', ta: 'நரம்பிடைத் திட்டுகள்'}
  problem_codes: [downy_mildew, cotton_bacterial_blight]
- code: white_powder
  label: {en: 'White powder', hi: 'सफेद पाउडर', ta: 'வெள்ளைப் பொடி'}
  problem_codes: [powdery_mildew, mango_powdery_mildew]
- code: white_blisters
  label: {en: 'White blisters', hi: 'सफेद फफोले', ta: 'வெள்ளைக் கொப்புளங்கள்'}
  problem_codes: [mustard_white_rust, tea_blister_blight]
- code: mosaic
  label: {en: 'Yellow and green patches', hi: 'पीले-हरे चकत्ते', ta: 'மஞ்சள் பச்சைத் திட்டுகள்'}
  problem_codes: [yellow_mosaic, mosaic_virus, cassava_mosaic]
- code: yellow_veins
  label: {en: 'Yellow veins', hi: 'पीली नसें', ta: 'மஞ்சள் நரம்புகள்'}
  problem_codes: [okra_yellow_vein_mosaic]
- code: scorched_edges
  label: {en: 'Scorched edges', hi: 'झुलसे किनारे', ta: 'கருகிய ஓரங்கள்'}
  problem_codes: [potassium_deficiency, salt_injury]
- code: leaf_trails
  label: {en: 'Winding white trails', hi: 'टेढ़ी सफेद लकीरें', ta: 'வளைந்த வெள்ளைக் கோடுகள்'}
  problem_codes: [leaf_miner]
- code: chewed_leaf
  label: {en: 'Chewed by caterpillars', hi: 'इल्ली की खाई पत्ती', ta: 'புழு கடித்த இலை'}
  problem_codes: [tobacco_caterpillar, semilooper, diamondback_moth, gourd_caterpillar]
- code: aphid_cluster
  label: {en: 'Clusters of soft insects', hi: 'नरम कीटों के झुंड', ta: 'மென்பூச்சிக் கூட்டம்'}
  problem_codes: [aphid, wheat_aphid, mustard_aphid]
- code: white_flies
  label: {en: 'Tiny white flies', hi: 'छोटी सफेद मक्खियाँ', ta: 'சிறு வெள்ளை ஈக்கள்'}
  problem_codes: [whitefly, cotton_whitefly]
- code: silver_streaks
  label: {en: 'Silvery streaks', hi: 'चांदी जैसी धारियाँ', ta: 'வெள்ளி நிறக் கீறல்கள்'}
  problem_codes: [thrips, cotton_thrips, onion_thrips]
- code: yellow_stripes
  label: {en: 'Stripes of yellow powder', hi: 'पीले पाउडर की धारियाँ', ta: 'மஞ்சள் பொடி வரிகள்'}
  problem_codes: [wheat_yellow_rust]
- code: rust_dots
  label: {en: 'Scattered brown dots', hi: 'बिखरे भूरे दाने', ta: 'சிதறிய பழுப்புப் புள்ளிகள்'}
  problem_codes: [wheat_brown_rust, rice_brown_spot, rice_khaira]
- code: eye_spots
  label: {en: 'Eye-shaped spots', hi: 'आँख जैसे धब्बे', ta: 'கண் வடிவப் புள்ளிகள்'}
  problem_codes: [rice_blast, maize_leaf_blight, wheat_leaf_blight, banana_sigatoka, onion_purple_blotch]
- code: dry_tip
  label: {en: 'Drying from the tip', hi: 'नोक से सूखती पत्ती', ta: 'நுனியிலிருந்து காய்தல்'}
  problem_codes: [rice_bacterial_blight]
- code: pale_bands
  label: {en: 'Pale bands', hi: 'फीकी पट्टियाँ', ta: 'வெளிறிய பட்டைகள்'}
  problem_codes: [zinc_deficiency, wheat_manganese_deficiency]
- code: old_leaves_yellow
  label: {en: 'Lower leaves yellow', hi: 'नीचे की पत्तियाँ पीली', ta: 'அடி இலைகள் மஞ்சள்'}
  problem_codes: [nitrogen_deficiency]
- code: new_leaves_yellow
  label: {en: 'Top leaves yellow', hi: 'ऊपर की पत्तियाँ पीली', ta: 'மேல் இலைகள் மஞ்சள்'}
  problem_codes: [iron_deficiency]
- code: dead_heart
  label: {en: 'Central shoot dry', hi: 'बीच की गोभ सूखी', ta: 'நடுக்குருத்து காய்ந்தது'}
  problem_codes: [rice_stem_borer, maize_stem_borer, pink_stem_borer, shoot_fly, sugarcane_early_shoot_borer, turmeric_shoot_borer]
- code: wilted_plant
  label: {en: 'Wilted in moist soil', hi: 'नम मिट्टी में मुरझाया', ta: 'ஈர மண்ணிலும் வாடல்'}
  problem_codes: [fusarium_wilt, pulse_wilt, bacterial_wilt]
- code: curled_leaves
  label: {en: 'Small, curled leaves', hi: 'छोटी, मुड़ी पत्तियाँ', ta: 'சிறுத்துச் சுருண்ட இலைகள்'}
  problem_codes: [leaf_curl_virus, cotton_leaf_curl]
- code: cupped_leaf
  label: {en: 'Curled up like a boat', hi: 'नाव जैसी ऊपर मुड़ी', ta: 'படகு போல மேல் சுருள்'}
  problem_codes: [chilli_thrips]
- code: bored_fruit
  label: {en: 'A hole in the fruit', hi: 'फल में छेद', ta: 'காயில் துளை'}
  problem_codes: [fruit_borer, brinjal_shoot_borer, pomegranate_fruit_borer]
- code: black_end
  label: {en: 'Black at the bottom', hi: 'नीचे से काला', ta: 'அடிப்பகுதி கருப்பு'}
  problem_codes: [blossom_end_rot]
