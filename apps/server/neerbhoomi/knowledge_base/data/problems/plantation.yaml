- code: banana_sigatoka
  name: {en: Sigatoka leaf spot, hi: सिगाटोका रोग, ta: சிகடோகா இலைப்புள்ளி நோய்}
  aliases: [sigatoka, leaf spot, सिगाटोका, சிகடோகா, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, leafspot, पत्ती धब्बा, धब्बा रोग, dhabba rog, இலைப்புள்ளி, இலைப் புள்ளி, ilai pulli noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [banana]
  prevalence: 3
  symptom_codes: [brown_spots, spindle_spots, black_spots, leaf_drying, yellow_leaves]
  question:
    en: Do the older leaves have long brown spots with grey centres and yellow rims?
    hi: क्या पुरानी पत्तियों पर स्लेटी बीच और पीले घेरे वाले लंबे भूरे धब्बे हैं?
    ta: முதிர்ந்த இலைகளில் சாம்பல் மையமும் மஞ்சள் ஓரமும் கொண்ட நீள் புள்ளிகள் உள்ளதா?
  favouring_weather: [warm, humid]
  index_signal: ndvi_decline
  practices: [remove_diseased_leaves, improve_drainage]
  sources: [cibrc_fungicides, model_written]

- code: banana_panama_wilt
  name: {en: Panama wilt, hi: पनामा उकठा, ta: பனாமா வாடல் நோய்}
  aliases: [panama, wilt, வாடல் நோய், fusarium wilt, wilt disease, उकठा, उखटा, उखेड़ा, विल्ट, uktha, ukhta, ukta, வாடல், vadal noi, vaadal, ukatha, ukhtha, ukheda, ugra rog]
  group: fungus
  crop_codes: [banana]
  prevalence: 3
  symptom_codes: [wilting, yellow_leaves, red_pith, plant_death]
  question:
    en: Do the old leaves yellow and hang down, and is the stem streaked reddish-brown inside?
    hi: क्या पुरानी पत्तियां पीली होकर लटकती हैं और तने के अंदर लाल-भूरी धारियां हैं?
    ta: அடி இலைகள் மஞ்சளாகித் தொங்கி, தண்டின் உள்ளே செம்பழுப்புக் கோடுகள் உள்ளதா?
  favouring_weather: [warm]
  index_signal: ndvi_patches
  practices: [remove_sick_plants, contain_water, clean_seed]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: banana_weevil
  name: {en: banana weevil, hi: तना घुन, ta: கூன் வண்டு}
  aliases: [pseudostem weevil, stem weevil, rhizome weevil, corm weevil, weevil, தண்டுக் கூன்வண்டு, கிழங்குக் கூன்வண்டு, koon vandu, stem borer, stemborer, तना छेदक, तना बेधक, tana chedak, tana chhedak, தண்டு துளைப்பான், தண்டுப் புழு, thandu thulaippan, tana sundi, gobh ki sundi, tana bedhak, tana bhedak]
  group: beetle
  secondary_group: borer
  crop_codes: [banana]
  prevalence: 3
  symptom_codes: [stem_holes, gum_oozing, lodging, yellow_leaves]
  question:
    en: Is jelly oozing from small holes in the stem, or is the corm tunnelled?
    hi: क्या तने के छोटे छेदों से गोंद निकल रहा है, या कंद में सुरंगें हैं?
    ta: தண்டின் சிறு துளைகளில் பிசின் வடிகிறதா, அல்லது கிழங்கில் குடைவுகள் உள்ளதா?
  favouring_weather: [warm]
  practices: [stem_traps, clear_residue]
  is_practice_first: true
  remedies:
    - {ingredient: beauveria}
    - {ingredient: neem}
  sources: [model_written]

- code: banana_bunchy_top
  name: {en: bunchy top, hi: गुच्छा शीर्ष रोग, ta: முடிக்கொத்து நோய்}
  aliases: [बंची टॉप, முடிக்கொத்து, mudikothu]
  group: virus
  crop_codes: [banana]
  prevalence: 2
  symptom_codes: [small_leaves, stunting, no_flowering]
  question:
    en: Are the new leaves short, narrow and bunched upright at the top?
    hi: क्या नई पत्तियां छोटी, पतली और ऊपर गुच्छे में खड़ी हैं?
    ta: புது இலைகள் சிறுத்து, குறுகி, உச்சியில் கொத்தாக நிற்கின்றனவா?
  index_signal: ndvi_patches
  practices: [remove_virus_plants, clean_seed]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: banana_rhizome_rot
  name: {en: rhizome rot, hi: कंद सड़न, ta: கிழங்கு அழுகல்}
  aliases: [erwinia rot, soft rot, root rot, kilangu azhugal]
  group: bacteria
  crop_codes: [banana]
  prevalence: 1
  symptom_codes: [stem_rot, root_rot, lodging]
  question:
    en: Do young plants topple at the base, with a foul-smelling rot?
    hi: क्या छोटे पौधे नीचे से बदबूदार सड़न के साथ गिर जाते हैं?
    ta: இளம் கன்றுகள் அடியில் நாற்றத்துடன் அழுகிச் சாய்கின்றனவா?
  favouring_weather: [hot, rainy]
  index_signal: ndvi_patches
  practices: [improve_drainage, remove_sick_plants]
  is_practice_first: true
  remedies:
    - {ingredient: pseudomonas, method: soil}
  sources: [model_written]

- code: coconut_rhinoceros_beetle
  name: {en: rhinoceros beetle, hi: गैंडा भृंग, ta: காண்டாமிருக வண்டு}
  aliases: [rhino beetle, kandamiruga vandu]
  group: beetle
  crop_codes: [coconut, oil_palm, date_palm]
  prevalence: 3
  symptom_codes: [leaf_holes, stem_holes, dead_heart]
  question:
    en: Do the opened fronds have V-shaped cuts?
    hi: क्या खुले पत्तों पर कैंची जैसे तिकोने कट हैं?
    ta: விரிந்த ஓலைகள் கத்தரித்தது போல முக்கோணமாக வெட்டுப்பட்டுள்ளதா?
  favouring_weather: [rainy]
  practices: [protect_palm_crown, palm_traps]
  sources: [model_written]

- code: coconut_red_palm_weevil
  name: {en: red palm weevil, hi: लाल ताड़ घुन, ta: சிவப்புக் கூன் வண்டு}
  aliases: [palm weevil, weevil, கூன் வண்டு, sivappu koon vandu]
  group: beetle
  secondary_group: borer
  crop_codes: [coconut, date_palm, arecanut]
  prevalence: 3
  occasional_crop_codes: [arecanut]
  symptom_codes: [stem_holes, gum_oozing, wilting]
  question:
    en: Are chewed fibre and brown fluid coming out of holes in the trunk?
    hi: क्या तने के छेदों से चबाया हुआ रेशा और भूरा रस निकल रहा है?
    ta: மரத்தின் துளைகளிலிருந்து சக்கையும் பழுப்புத் திரவமும் வருகிறதா?
  practices: [palm_traps, avoid_wounds, protect_palm_crown]
  sources: [model_written]

- code: coconut_whitefly
  name: {en: spiralling whitefly, hi: सर्पिल सफेद मक्खी, ta: சுருள் வெள்ளை ஈ}
  aliases: [rugose whitefly, whitefly, सफेद मक्खी, வெள்ளை ஈ, white fly, whiteflies, white flies, सफ़ेद मक्खी, सफेद मच्छर, safed makkhi, safed makhi, safed machhar, வெள்ளை ஈக்கள், vellai ee]
  group: sucking_pest
  crop_codes: [coconut, banana]
  prevalence: 3
  symptom_codes: [white_insects, sticky_leaves]
  question:
    en: Are there white spirals under the leaves and a black coating on top?
    hi: क्या पत्तों के नीचे सफेद घुमावदार निशान और ऊपर काली परत है?
    ta: ஓலையின் அடியில் வெள்ளைச் சுருள்களும் மேலே கரும்படலமும் உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_decline
  practices: [wash_leaves, release_parasitoids]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: coconut_mite
  name: {en: eriophyid mite, hi: नारियल की मकड़ी, ta: ஈரியோபைட் சிலந்தி}
  aliases: [eriophyid, ஈரியோபைட், mite, mites, मकड़ी, माइट, makdi, சிலந்தி, silanthi]
  group: mite
  secondary_group: sucking_pest
  crop_codes: [coconut]
  prevalence: 2
  symptom_codes: [fruit_spots, small_fruit, fruit_cracking, fruit_drop]
  question:
    en: Do young nuts have pale triangles below the cap that turn brown and crack?
    hi: क्या छोटे फलों पर टोपी के नीचे पीले तिकोने दाग हैं जो भूरे होकर फटते हैं?
    ta: குரும்பையின் தொப்பிக்குக் கீழே முக்கோணத் திட்டுகள் பழுப்பாகி வெடிக்கின்றனவா?
  favouring_weather: [hot, dry]
  practices: [balanced_fertilizer, remove_damaged_fruit]
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: coconut_caterpillar
  name: {en: black-headed caterpillar, hi: काले सिर वाली इल्ली, ta: கருந்தலைப் புழு}
  aliases: [black headed caterpillar, karunthalai puzhu]
  group: caterpillar
  crop_codes: [coconut]
  prevalence: 2
  symptom_codes: [leaf_drying, webbing, leaf_holes]
  question:
    en: Do the lower fronds look burnt, with galleries of silk and droppings beneath?
    hi: क्या नीचे के पत्ते जले-से हैं और उनके नीचे जाले और मल की सुरंगें हैं?
    ta: அடி ஓலைகள் கருகியது போலாகி, அடியில் கழிவுடன் கூடுகள் உள்ளதா?
  favouring_weather: [hot, dry]
  index_signal: ndvi_decline
  practices: [remove_infested_parts, release_parasitoids]
  remedies:
    - {ingredient: bacillus_thuringiensis}
  sources: [model_written]

- code: coconut_bud_rot
  name: {en: bud rot, hi: कली सड़न, ta: குருத்து அழுகல்}
  aliases: [crown rot, குருத்தழுகல், kuruthu azhugal]
  group: fungus
  crop_codes: [coconut, arecanut]
  prevalence: 2
  symptom_codes: [dead_heart, stem_rot]
  question:
    en: Has the youngest leaf turned brown, and does it pull out with a foul smell?
    hi: क्या सबसे नया पत्ता भूरा है और खींचने पर बदबू के साथ निकल आता है?
    ta: நடுக்குருத்து பழுப்பாகி, இழுத்தால் துர்நாற்றத்துடன் வந்துவிடுகிறதா?
  favouring_weather: [humid, rainy]
  practices: [clean_wound]
  is_practice_first: true
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [cibrc_fungicides, model_written]

- code: coconut_basal_stem_rot
  name: {en: basal stem rot, hi: तने का आधार सड़न, ta: தஞ்சாவூர் வாடல் நோய்}
  aliases: [thanjavur wilt, tanjore wilt, ganoderma, stem bleeding, wilt, வாடல் நோய், சாறு வடிதல் நோய், vadal noi]
  group: fungus
  crop_codes: [coconut, arecanut]
  prevalence: 2
  symptom_codes: [gum_oozing, wilting, stem_rot, yellow_leaves]
  question:
    en: Is reddish-brown fluid oozing near the base, with the outer fronds drooping?
    hi: क्या तने के नीचे से लाल-भूरा रस रिस रहा है और बाहरी पत्ते लटक गए हैं?
    ta: அடிமரத்தில் செம்பழுப்புச் சாறு வடிந்து, அடி மட்டைகள் தொங்குகின்றனவா?
  favouring_weather: [dry]
  index_signal: ndvi_patches
  practices: [isolate_palm, clean_wound]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: coconut_root_wilt
  name: {en: root wilt, hi: जड़ उकठा, ta: வேர் வாடல் நோய்}
  aliases: [kerala wilt, கேரள வாடல், ver vadal]
  group: virus
  crop_codes: [coconut]
  prevalence: 1
  symptom_codes: [yellow_leaves, tip_burn, small_fruit]
  question:
    en: Are the leaflets bending inwards like ribs, with yellow, dry edges?
    hi: क्या पत्तियां पसलियों की तरह अंदर झुकी हैं और किनारे पीले व सूखे हैं?
    ta: ஓலைகள் விலா எலும்பு போல உள்வளைந்து, ஓரம் மஞ்சளாகிக் காய்ந்துள்ளதா?
  index_signal: ndvi_decline
  practices: [balanced_fertilizer, mulch_soil]
  sources: [model_written]

- code: tea_mosquito_bug
  name: {en: tea mosquito bug, hi: चाय का मच्छर कीट, ta: தேயிலைக் கொசு}
  aliases: [tea mosquito, mosquito bug, helopeltis, theyilai kosu]
  group: sucking_pest
  crop_codes: [tea, cashew, guava, cocoa]
  prevalence: 3
  occasional_crop_codes: [guava]
  symptom_codes: [black_spots, leaf_curl, twig_dieback]
  question:
    en: Do the tender leaves have many small, round, dark puncture marks?
    hi: क्या कोमल पत्तियों पर डंक के बहुत से छोटे गोल काले निशान हैं?
    ta: கொழுந்து இலைகளில் சிறு வட்டக் கரும்புள்ளிகள் நிறைய உள்ளதா?
  favouring_weather: [warm, humid]
  practices: [remove_infested_parts, clear_weeds]
  remedies:
    - {ingredient: beauveria}
  sources: [cibrc_insecticides, tnau_horticulture, model_written]

- code: tea_blister_blight
  name: {en: blister blight, hi: फफोला झुलसा, ta: கொப்புள நோய்}
  aliases: [koppula noi, blight, leaf blight, झुलसा, झुलसा रोग, ब्लाइट, jhulsa, இலைக் கருகல், கருகல் நோய், karugal noi, angmari, अंगमारी]
  group: fungus
  crop_codes: [tea]
  prevalence: 3
  symptom_codes: [white_spots, leaf_curl]
  question:
    en: Do young leaves have sunken spots above and white blisters beneath?
    hi: क्या नई पत्तियों पर ऊपर धंसे धब्बे और नीचे सफेद फफोले हैं?
    ta: இளம் இலையின் மேல் குழிவும் அடியில் வெள்ளைக் கொப்புளமும் உள்ளதா?
  favouring_weather: [cool, humid]
  index_signal: ndvi_decline
  practices: [open_canopy, remove_diseased_leaves]
  sources: [cibrc_fungicides, tnau_horticulture, model_written]
