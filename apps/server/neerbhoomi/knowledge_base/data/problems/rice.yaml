- code: rice_stem_borer
  name: {en: stem borer, hi: तना छेदक, ta: தண்டு துளைப்பான்}
  aliases: [yellow stem borer, stemborer, steam borer, तना बेधक, गोभ की सुंडी, tana chedak, tana chhedak, குருத்துப்பூச்சி, குருத்துப் பூச்சி, குருத்துப் புழு, தண்டுத் துளைப்பான், kuruthu poochi, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: borer
  secondary_group: caterpillar
  crop_codes: [rice]
  prevalence: 3
  symptom_codes: [dead_heart, white_ears, stem_holes]
  question:
    en: Does the dried central shoot or white ear pull out easily?
    hi: क्या सूखी गोभ या सफेद बाली खींचने पर आसानी से निकल आती है?
    ta: காய்ந்த குருத்து அல்லது வெண்கதிர் இழுத்தால் எளிதாக வந்துவிடுகிறதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_patches
  practices: [pheromone_traps, trichogramma, limit_nitrogen]
  remedies:
    - {ingredient: neem}
    - {ingredient: bacillus_thuringiensis}
  sources: [cibrc_insecticides, pau_kharif, model_written]

- code: rice_leaf_folder
  name: {en: leaf folder, hi: पत्ता लपेटक, ta: இலை சுருட்டுப் புழு}
  aliases: [leaffolder, leaf roller, पत्ती लपेटक, पत्ता लपेट, patta lapet, patti lapetak, இலைச்சுருட்டுப் புழு, இலை மடக்குப் புழு, இலை சுருட்டு, ilai suruttu puzhu]
  group: caterpillar
  crop_codes: [rice]
  prevalence: 3
  symptom_codes: [folded_leaves, silver_streaks, leaf_curl]
  question:
    en: Are leaves folded lengthwise, with a green caterpillar or white scraped streaks inside?
    hi: क्या पत्तियां लंबाई में लिपटी हैं और अंदर हरी सुंडी या सफेद धारियां हैं?
    ta: இலை நீளவாக்கில் மடங்கி, உள்ளே பச்சைப் புழு அல்லது வெள்ளைக் கோடுகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [drag_rope, limit_nitrogen, trichogramma]
  remedies:
    - {ingredient: neem}
    - {ingredient: beauveria}
  sources: [cibrc_insecticides, pau_kharif, model_written]

- code: rice_planthopper
  name: {en: planthopper, hi: भूरा फुदका, ta: புகையான்}
  aliases: [brown planthopper, brown plant hopper, plant hopper, hopper, hopper burn, bph, wbph, फुदका, भूरा माहू, माहू, तेला, bhura fudka, fudka, bhura mahu, mahu, tela, pugaiyan, pugayan, bhura maho, maho, madhua, भूरा माहो, hoppers, chepa, kala tela, bhura tela]
  group: sucking_pest
  crop_codes: [rice]
  prevalence: 3
  symptom_codes: [dead_patches, dark_insects, yellow_leaves, white_insects]
  question:
    en: When you tap the base of a plant, do many small hoppers fall on the water?
    hi: पौधे के निचले हिस्से को थपकने पर क्या बहुत से छोटे फुदके पानी पर गिरते हैं?
    ta: தூரின் அடியைத் தட்டினால் சிறு பூச்சிகள் நிறைய நீரில் விழுகின்றனவா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_patches
  practices: [drain_paddy, open_alleys, spare_predators]
  remedies:
    - {ingredient: neem}
    - {ingredient: metarhizium}
  sources: [cibrc_insecticides, pau_kharif, model_written]

- code: rice_blast
  name: {en: blast, hi: झोंका रोग, ta: குலை நோய்}
  aliases: [leaf blast, neck blast, ब्लास्ट, झोंका, गर्दन तोड़, jhonka, gardan tod, குலைநோய், kulai noi, kulainoi, gardan marod, गर्दन मरोड़]
  group: fungus
  crop_codes: [rice, finger_millet, pearl_millet, small_millets]
  prevalence: 3
  symptom_codes: [spindle_spots, brown_spots, white_ears, empty_grains, leaf_drying]
  question:
    en: Are the spots eye-shaped with grey centres, or is the neck of the ear black?
    hi: क्या धब्बे आंख जैसे और बीच में राख के रंग के हैं, या बाली की गर्दन काली है?
    ta: புள்ளிகள் கண் வடிவில் சாம்பல் மையத்துடன் உள்ளதா, அல்லது கதிரின் கழுத்து கருத்துள்ளதா?
  favouring_weather: [humid]
  index_signal: ndvi_patches
  practices: [limit_nitrogen, clear_weeds, resistant_variety]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, pau_kharif, model_written]

- code: rice_bacterial_blight
  name: {en: bacterial leaf blight, hi: जीवाणु झुलसा, ta: பாக்டீரியா இலைக் கருகல்}
  aliases: [bacterial blight, leaf blight, blight, blb, bacterial leaf streak, झुलसा, पत्ती झुलसा, jhulsa, இலைக் கருகல், இலை கருகல், ilai karugal, angmari, अंगमारी]
  group: bacteria
  crop_codes: [rice]
  prevalence: 3
  symptom_codes: [tip_burn, yellow_leaves, wilting]
  question:
    en: Are the leaves drying from the tip downwards, with wavy yellow edges?
    hi: क्या पत्तियां नोक से नीचे की ओर लहरदार पीले किनारों के साथ सूख रही हैं?
    ta: இலை நுனியிலிருந்து கீழ்நோக்கி, அலை போன்ற மஞ்சள் ஓரத்துடன் காய்கிறதா?
  favouring_weather: [warm, rainy]
  index_signal: ndvi_patches
  practices: [drain_paddy, contain_water, resistant_variety]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, model_written]

- code: rice_sheath_blight
  name: {en: sheath blight, hi: शीथ ब्लाइट, ta: இலையுறைக் கருகல்}
  aliases: [seath blight, sheet blight, पर्णच्छद झुलसा, शीथ झुलसा, இலை உறை கருகல், ilai urai karugal]
  group: fungus
  crop_codes: [rice]
  prevalence: 3
  symptom_codes: [stem_rot, leaf_spots, leaf_drying]
  question:
    en: Are there grey patches like snake skin on the stem just above the water?
    hi: क्या पानी से ठीक ऊपर तने पर सांप की खाल जैसे धब्बे हैं?
    ta: நீர்மட்டத்துக்கு மேலே தண்டில் பாம்புத் தோல் போன்ற திட்டுகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_patches
  practices: [limit_nitrogen, open_alleys, clear_weeds]
  remedies:
    - {ingredient: pseudomonas}
  sources: [cibrc_fungicides, pau_kharif, model_written]

- code: rice_false_smut
  name: {en: false smut, hi: हल्दी रोग, ta: நெல் பழ நோய்}
  aliases: [smut, कंडुआ, झूठा कंडुआ, हल्दिया, haldi rog, kandua, லட்சுமி நோய், மஞ்சள் கரிப்பூட்டை, nel pazham, ledha, lendha, लेढ़ा, haldia, haldiya, haldi gaanth, lakshmi rog]
  group: fungus
  crop_codes: [rice]
  prevalence: 2
  symptom_codes: [discoloured_grain, black_powder, rust_powder]
  question:
    en: Have single grains turned into yellow or greenish-black powdery balls?
    hi: क्या कुछ दाने पीले या हरे-काले चूर्ण की गोलियों में बदल गए हैं?
    ta: சில நெல்மணிகள் மஞ்சள் அல்லது கரும்பச்சைப் பொடி உருண்டையாக மாறியுள்ளதா?
  favouring_weather: [humid, rainy]
  practices: [bag_diseased_ears, limit_nitrogen, clean_seed]
  sources: [cibrc_fungicides, pau_kharif, model_written]

- code: rice_brown_spot
  name: {en: brown spot, hi: भूरा धब्बा रोग, ta: பழுப்புப் புள்ளி நோய்}
  aliases: [brown leaf spot, leaf spot, bhura dhabba rog, இலைப்புள்ளி, செம்புள்ளி நோய், ilai pulli]
  group: fungus
  crop_codes: [rice]
  prevalence: 2
  symptom_codes: [brown_spots, discoloured_grain]
  question:
    en: Are there many small oval brown spots, like sesame seeds, on the leaves?
    hi: क्या पत्तियों पर तिल जैसे छोटे अंडाकार भूरे धब्बे बहुत हैं?
    ta: இலையில் எள் போன்ற சிறிய பழுப்புப் புள்ளிகள் நிறைய உள்ளதா?
  favouring_weather: [humid]
  index_signal: ndre_low
  practices: [balanced_fertilizer, clean_seed]
  sources: [cibrc_fungicides, model_written]

- code: rice_sheath_rot
  name: {en: sheath rot, hi: शीथ सड़न, ta: இலையுறை அழுகல்}
  aliases: [grain discolouration, grain discoloration, dirty panicle, शीथ रॉट, கதிர் உறை அழுகல், urai azhugal]
  group: fungus
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [discoloured_grain, empty_grains, stem_rot]
  question:
    en: Is the sheath around the ear brown, with the ear stuck inside?
    hi: क्या बाली को ढकने वाली पत्ती भूरी है और बाली उसी में फंसी है?
    ta: கதிரை மூடிய உறை பழுப்பாகி, கதிர் வெளிவராமல் உள்ளதா?
  favouring_weather: [humid]
  practices: [limit_nitrogen, clean_seed, clear_residue]
  remedies:
    - {ingredient: pseudomonas}
  sources: [model_written]

- code: rice_bakanae
  name: {en: bakanae, hi: बकानी रोग, ta: பக்கானே நோய்}
  aliases: [foot rot, bakani, बकानी, झंडा रोग, jhanda rog, bakane, footrot]
  group: fungus
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [stem_rot, plant_death, root_rot, yellow_leaves]
  question:
    en: Are some plants much taller, thinner and paler than the rest?
    hi: क्या कुछ पौधे बाकी से बहुत लंबे, पतले और पीले हैं?
    ta: சில பயிர்கள் மற்றவற்றைவிட மிக உயரமாக, மெலிந்து, வெளிறி உள்ளதா?
  favouring_weather: [warm]
  practices: [remove_sick_plants, clean_seed]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: seed_treatment, dose: {amount: 15, unit: g_per_kg_seed, sources: [pau_kharif]}}
  sources: [model_written]

- code: rice_tungro
  name: {en: tungro, hi: टुंग्रो रोग, ta: துங்ரோ நோய்}
  aliases: [टुंग्रो, துங்ரோ]
  group: virus
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [yellow_leaves, stunting, few_tillers, red_leaves]
  question:
    en: Are scattered plants stunted, with orange-yellow leaves?
    hi: क्या जगह-जगह पौधे बौने हैं और उनकी पत्तियां नारंगी-पीली हैं?
    ta: ஆங்காங்கே பயிர் குட்டையாகி, இலைகள் ஆரஞ்சு மஞ்சளாக உள்ளதா?
  index_signal: ndvi_patches
  practices: [remove_virus_plants, light_trap, resistant_variety]
  sources: [model_written]

- code: rice_green_leafhopper
  name: {en: green leafhopper, hi: हरा फुदका, ta: பச்சைத் தத்துப்பூச்சி}
  aliases: [green leaf hopper, leafhopper, leaf hopper, hara fudka, தத்துப்பூச்சி, thathu poochi]
  group: sucking_pest
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [green_insects, yellow_leaves]
  question:
    en: Do small green hoppers jump from the leaves when you walk through?
    hi: खेत में चलने पर क्या पत्तियों से छोटे हरे फुदके उछलते हैं?
    ta: வயலில் நடக்கும்போது இலையிலிருந்து சிறு பச்சைப் பூச்சிகள் தத்துகின்றனவா?
  favouring_weather: [warm]
  practices: [light_trap, limit_nitrogen]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: rice_gall_midge
  name: {en: gall midge, hi: गंगई, ta: ஆனைக்கொம்பன்}
  aliases: [silver shoot, onion shoot, गॉल मिज, gangai, ஆனைக் கொம்பன், anaikomban, aanai komban]
  group: fly
  crop_codes: [rice]
  prevalence: 2
  symptom_codes: [silver_streaks, no_flowering, stunting]
  question:
    en: Have some tillers become hollow silvery tubes like onion leaves?
    hi: क्या कुछ कल्ले प्याज़ की पत्ती जैसी खोखली चमकीली नली बन गए हैं?
    ta: சில தூர்கள் வெங்காயத் தாள் போல வெள்ளைக் குழாயாக மாறியுள்ளதா?
  favouring_weather: [humid, rainy]
  practices: [light_trap, clear_weeds, resistant_variety]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: rice_earhead_bug
  name: {en: earhead bug, hi: गंधी कीट, ta: கதிர் நாவாய்ப் பூச்சி}
  aliases: [gundhi bug, gandhi bug, ear head bug, stink bug, गंधी बग, गंधी, gandhi keet, நாவாய்ப் பூச்சி, navai poochi, gandhi kit, gandhi kida, gundhi, gundi bug, gandhibug, rice bug]
  group: sucking_pest
  crop_codes: [rice]
  prevalence: 2
  symptom_codes: [empty_grains, discoloured_grain, green_insects]
  question:
    en: Are slender bugs with a bad smell sitting on the milky ears?
    hi: क्या दूधिया बालियों पर बदबूदार लंबे कीड़े बैठे हैं?
    ta: பால் பிடிக்கும் கதிரில் துர்நாற்றம் வீசும் நீளமான பூச்சிகள் உள்ளதா?
  favouring_weather: [warm]
  practices: [clear_weeds, light_trap]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: rice_hispa
  name: {en: hispa, hi: हिस्पा, ta: முள் வண்டு}
  aliases: [rice hispa, mul vandu]
  group: beetle
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [silver_streaks, dark_insects, leaf_tunnels]
  question:
    en: Do you see small spiny black beetles and parallel white lines on the leaves?
    hi: क्या पत्तियों पर छोटे कांटेदार काले कीड़े और सीधी सफेद धारियां हैं?
    ta: இலையில் முள்ளுள்ள சிறு கருவண்டுகளும் இணையான வெள்ளைக் கோடுகளும் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [remove_infested_parts, limit_nitrogen]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: rice_caseworm
  name: {en: caseworm, hi: बंका कीट, ta: கூண்டுப் புழு}
  aliases: [case worm, banka keet, koondu puzhu]
  group: caterpillar
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [leaf_holes, silver_streaks]
  question:
    en: Are leaf tips cut off and floating on the water as little tubes?
    hi: क्या पत्तियों की नोक कटकर छोटी नलियों की तरह पानी पर तैर रही है?
    ta: இலை நுனிகள் வெட்டப்பட்டுச் சிறு குழல்களாக நீரில் மிதக்கின்றனவா?
  favouring_weather: [rainy]
  practices: [drag_rope, drain_paddy]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: rice_thrips
  name: {en: thrips, hi: थ्रिप्स, ta: இலைப்பேன்}
  aliases: [trips, இலைப் பேன், ilai pen, ilaipen]
  group: sucking_pest
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [leaf_curl, tip_burn, silver_streaks]
  question:
    en: When you pass a wet palm over the seedlings, do tiny dark insects stick to it?
    hi: पौध पर गीली हथेली फेरने से क्या बारीक काले कीड़े चिपकते हैं?
    ta: ஈரக் கையை நாற்றின் மேல் தடவினால் நுண்ணிய கரும்பூச்சிகள் ஒட்டுகின்றனவா?
  favouring_weather: [dry]
  practices: [flood_nursery]
  remedies:
    - {ingredient: neem}
  sources: [cibrc_insecticides, model_written]

- code: rice_khaira
  name: {en: khaira disease, hi: खैरा रोग, ta: துத்தநாகக் குறைபாடு}
  aliases: [khaira, zinc deficiency, खैरा, जिंक की कमी, zinc ki kami, ஜிங்க் குறைபாடு, zinc kuraipadu, khera, khera rog, khaira rog, khaira bimari, खेरा रोग]
  group: deficiency
  crop_codes: [rice]
  prevalence: 3
  symptom_codes: [yellow_leaves, brown_spots, red_leaves, stunting, few_tillers]
  question:
    en: Did rusty brown patches appear on the lower leaves two to four weeks after transplanting?
    hi: क्या रोपाई के दो से चार हफ्ते बाद नीचे की पत्तियों पर कत्थई धब्बे आए?
    ta: நட்ட இரண்டு முதல் நான்கு வாரத்தில் அடி இலைகளில் துரு நிறத் திட்டுகள் வந்ததா?
  index_signal: ndre_low
  practices: [lime_with_zinc, soil_test]
  remedies:
    - ingredient: zinc_sulphate
      dose: {formulation: 21% Zn, amount: 5, unit: g_per_litre, sources: [tnau_agriculture, pau_kharif]}
    - ingredient: zinc_sulphate
      method: soil
      dose: {formulation: 21% Zn, amount: 25, unit: kg_per_hectare}
  sources: [model_written]

- code: rice_algae
  name: {en: algae, hi: काई, ta: பாசி}
  aliases: [algal growth, green scum, शैवाल, kaai, paasi, பச்சைப் பாசி]
  group: disorder
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [stunting, few_tillers]
  question:
    en: Is a green scum covering the water between the plants?
    hi: क्या पौधों के बीच पानी पर हरी काई जमी है?
    ta: பயிருக்கு இடையே நீரின் மேல் பச்சைப் பாசி படர்ந்துள்ளதா?
  practices: [drain_paddy, copper_at_inlet]
  sources: [model_written]

- code: rice_root_weevil
  name: {en: root weevil, hi: जड़ की सुंडी, ta: வேர் கூன்வண்டு}
  aliases: [weevil, rice root weevil, jad ki sundi, jad sundi, जड़ की सूंडी]
  group: soil_pest
  secondary_group: beetle
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [roots_eaten, stunting, yellow_leaves]
  question:
    en: Do yellow, stunted plants have small white legless grubs on their roots?
    hi: क्या पीले, छोटे रह गए पौधों की जड़ों में चावल जैसी सफेद सुंडियां हैं?
    ta: மஞ்சளாகி வளர்ச்சி குன்றிய பயிரின் வேரில் காலில்லாத சிறு வெள்ளைப் புழுக்கள் உள்ளதா?
  practices: [drain_paddy, clear_weeds]
  is_practice_first: true
  remedies:
    - {ingredient: metarhizium, method: soil}
  sources: [model_written]

- code: rice_whorl_maggot
  name: {en: whorl maggot, hi: गोभ की मक्खी, ta: குருத்து ஈ}
  aliases: [worl maggot, kuruthu ee]
  group: fly
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [whorl_damage, white_spots]
  question:
    en: Do the new leaves unfold with pale, ragged edges?
    hi: क्या नई पत्तियां खुलने पर उनके किनारे सफेद और कटे-फटे दिखते हैं?
    ta: புது இலைகள் விரியும்போது ஓரங்கள் வெளுத்துக் கிழிந்துள்ளதா?
  practices: [drain_paddy]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: rice_stem_rot
  name: {en: stem rot, hi: तना गलन, ta: தண்டு அழுகல்}
  aliases: [root rot, tana galan, tana sadan, jad galan, jad sadan, तना सड़न, जड़ गलन, जड़ सड़न, வேர் அழுகல், thandu azhugal]
  group: fungus
  crop_codes: [rice]
  prevalence: 1
  symptom_codes: [stem_rot, root_rot, lodging]
  question:
    en: Is the stem black and rotten at the water line, with tiny black grains inside?
    hi: क्या पानी की सतह पर तना काला होकर गल रहा है और अंदर बारीक काले दाने हैं?
    ta: நீர்மட்டத்தில் தண்டு கருத்து அழுகி, உள்ளே சிறு கருப்பு மணிகள் உள்ளதா?
  practices: [drain_paddy, contain_water, clear_residue]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas, method: soil}
  sources: [model_written]

- code: rice_grain_discolouration
  name: {en: grain discolouration, hi: दानों का बदरंग होना, ta: நெல்மணி நிறமாற்றம்}
  aliases: [grain discoloration, dirty panicle, glume discoloration, badrang dana]
  group: fungus
  crop_codes: [rice]
  prevalence: 2
  symptom_codes: [discoloured_grain, black_spots]
  question:
    en: Do the husks have brown or black spots, on ears that came out fully?
    hi: क्या पूरी निकली बालियों के दानों के छिलके पर भूरे या काले धब्बे हैं?
    ta: முழுதாக வெளிவந்த கதிரின் நெல்மணிகளில் பழுப்பு அல்லது கருப்புப் புள்ளிகள் உள்ளதா?
  practices: [limit_nitrogen, clean_seed]
  sources: [model_written]
