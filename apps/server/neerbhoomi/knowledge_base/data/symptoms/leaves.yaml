- code: yellow_leaves
  name: {en: yellow leaves, hi: पीली पत्तियां, ta: மஞ்சள் இலைகள்}
  aliases:
    en: [yellowing, yellow, yellowish, yellowness, turning yellow, pale leaves, chlorosis]
    hi: [पीलापन, पीली, पीला, पीले, पीली पड़, पीले पड़]
    hi_latn: [peeli, peela, peele, pili, pila, pile pad, pilapan, peelapan]
    ta: [மஞ்சளாக, மஞ்சளா, மஞ்சள் நிறம், மஞ்சள் நிறமாக, மஞ்சளாகுது, மஞ்சள் அடிக்குது, இலை மஞ்சள், வெளிறி]
    ta_latn: [manjala, manjalaga, manjal niram, manjal aaguthu, ilai manjal, manjal colour]

- code: interveinal_yellowing
  parent_code: yellow_leaves
  name: {en: yellowing between green veins, hi: नसों के बीच पीलापन, ta: நரம்புகளுக்கு இடையே மஞ்சள்}
  aliases:
    en: [green veins, between the veins, new leaves yellow, young leaves yellow, top leaves yellow]
    hi: [नसें हरी, नई पत्तियां पीली, ऊपर की पत्तियां पीली]
    hi_latn: [nase hari, nayi patti peeli, upar ki patti peeli]
    ta: [நரம்பு பச்சை, இளம் இலை மஞ்சள், கொழுந்து மஞ்சள்]
    ta_latn: [narambu pachai, kolunthu manjal]

- code: mosaic
  parent_code: yellow_leaves
  name: {en: yellow and green mottling, hi: चितकबरी पत्तियां, ta: மஞ்சள் பச்சைத் திட்டுகள்}
  aliases:
    en: [mottled, mottling, yellow and green patches, yellow patches on leaves, yellow spots]
    hi: [चितकबरी, चितकबरे, पीले धब्बे, पीले चकत्ते]
    hi_latn: [chitkabri, chitkabre, peele dhabbe, pile dhabbe]
    ta: [மஞ்சள் திட்டு, மஞ்சள் புள்ளி]
    ta_latn: [manjal thittu, manjal pulli]

- code: red_leaves
  name: {en: red or purple leaves, hi: लाल या बैंगनी पत्तियां, ta: சிவப்பு அல்லது ஊதா இலைகள்}
  aliases:
    en: [reddening, red leaves, turning red, purple leaves, turning purple, reddish]
    hi: [पत्तियां लाल, पत्ते लाल, लाल पड़, लाल हो, बैंगनी]
    hi_latn: [patte lal, patti lal, lal pad, lal ho, baingani]
    ta: [சிவப்பாக, சிவந்து, இலை சிவப்பு, ஊதா நிறம்]
    ta_latn: [sivappa, sivanthu, ilai sivappu]

- code: leaf_spots
  name: {en: spots on leaves, hi: पत्तियों पर धब्बे, ta: இலையில் புள்ளிகள்}
  aliases:
    en: [spots, spot, lesions, blotches, patches on leaves]
    hi: [धब्बे, धब्बा, दाग, चित्ती, चकत्ते]
    hi_latn: [dhabbe, dhabba, dhabe, daag, chitti]
    ta: [புள்ளி, புள்ளிகள், கறை]
    ta_latn: [pulli, pullikal, pulligal]

- code: brown_spots
  parent_code: leaf_spots
  name: {en: brown spots, hi: भूरे धब्बे, ta: பழுப்புப் புள்ளிகள்}
  aliases:
    en: [brown patches, brown lesions, reddish spots, red spots]
    hi: [भूरे दाग, कत्थई धब्बे, लाल धब्बे, भूरे रंग के धब्बे]
    hi_latn: [bhure dhabbe, bhoore dhabbe, bhure daag, lal dhabbe]
    ta: [பழுப்பு புள்ளி, பழுப்பு நிற புள்ளி, சிவப்பு புள்ளி]
    ta_latn: [paluppu pulli, pazhuppu pulli, brown pulli]

- code: black_spots
  parent_code: leaf_spots
  name: {en: black spots, hi: काले धब्बे, ta: கருப்புப் புள்ளிகள்}
  aliases:
    en: [dark spots, black patches, leaves turning black, blackening]
    hi: [काले दाग, पत्ते काले, पत्तियां काली, काले रंग के धब्बे]
    hi_latn: [kale dhabbe, kaale dhabbe, kale daag, patte kale]
    ta: [கருப்பு புள்ளி, கரும்புள்ளி, கருப்பாக]
    ta_latn: [karuppu pulli, karum pulli]

- code: ring_spots
  parent_code: leaf_spots
  name: {en: spots with rings, hi: छल्लेदार धब्बे, ta: வளையப் புள்ளிகள்}
  aliases:
    en: [rings, concentric, round spots, target spots]
    hi: [छल्ले, गोल धब्बे]
    hi_latn: [challe, gol dhabbe]
    ta: [வளையம், வட்ட புள்ளி]
    ta_latn: [valayam, vatta pulli]

- code: spindle_spots
  parent_code: leaf_spots
  name: {en: eye-shaped spots, hi: आंख जैसे धब्बे, ta: கண் வடிவப் புள்ளிகள்}
  aliases:
    en: [eye shaped, spindle shaped, diamond shaped, boat shaped]
    hi: [आंख के आकार, नाव जैसे धब्बे, नाव के आकार]
    hi_latn: [aankh jaise, naav jaise]
    ta: [கண் வடிவ, கண் போன்ற]
    ta_latn: [kan vadiva, kann mathiri]

- code: white_spots
  parent_code: leaf_spots
  name: {en: white spots, hi: सफेद धब्बे, ta: வெள்ளைப் புள்ளிகள்}
  aliases:
    en: [white blisters, white pustules, white patches]
    hi: [सफेद फफोले, सफेद दाग, सफेद छाले]
    hi_latn: [safed dhabbe, safed daag, safed fafole]
    ta: [வெள்ளை புள்ளி, வெள்ளை கொப்புளம்]
    ta_latn: [vellai pulli, vella pulli]

- code: leaf_drying
  name: {en: drying leaves, hi: सूखती पत्तियां, ta: காயும் இலைகள்}
  aliases:
    en: [leaves drying, leaves are drying, leaf drying, drying of leaves, burnt leaves, leaf burning, scorched, turning brown, dry leaves]
    hi: [पत्तियां सूख, पत्ते सूख, पत्ती सूख, पत्ते जल, झुलस]
    hi_latn: [patte sukh, patti sukh, pattiyan sukh, patte sookh, patte jal, jhulas]
    ta: [இலை காய்ந்து, இலை காயுது, இலைகள் காய்ந்து, இலைகள் காய்கின்றன, கருகி, கருகுது]
    ta_latn: [ilai kayuthu, ilai kaanju, ilai kainthu, karugi, karuguthu]

- code: tip_burn
  parent_code: leaf_drying
  name: {en: dry leaf tips or edges, hi: पत्ती की नोक या किनारे सूखना, ta: இலை நுனி அல்லது ஓரம் காய்தல்}
  aliases:
    en: [tip burn, tip drying, tips drying, leaf tips, leaf edges, leaf margins, from the tip]
    hi: [नोक सूख, किनारे सूख, किनारे जल, ऊपर से सूख, नोक से]
    hi_latn: [nok sukh, kinare sukh, kinare jal, upar se sukh, nok jal]
    ta: [நுனி கருகல், நுனி காய்ந்து, ஓரம் கருகி, இலை நுனி, இலை ஓரம்]
    ta_latn: [nuni karugal, ilai nuni, ilai oram]

- code: leaf_curl
  name: {en: curling leaves, hi: मुड़ती पत्तियां, ta: சுருளும் இலைகள்}
  aliases:
    en: [curling, curled, crinkled, crinkling, leaves curl, twisted leaves, shrinking leaves]
    hi: [मुड़, सिकुड़, पत्ते मुड़, पत्तियां मुड़, सिकुड़न, ऐंठ]
    hi_latn: [patte mud, patti mud, mud rahi, mud rahe, sikud, sikudan]
    ta: [சுருண்டு, சுருளுது, சுருங்கி, சுருள்கிறது, சுருள்கின்றன, இலை சுருள்]
    ta_latn: [surundu, suruluthu, surungi, ilai surul]

- code: folded_leaves
  name: {en: folded or webbed leaves, hi: लिपटी हुई पत्तियां, ta: மடங்கிய இலைகள்}
  aliases:
    en: [folded leaves, leaves folded, rolled leaves, leaves stuck together, folding]
    hi: [लिपटी, लिपट, पत्ते चिपक]
    hi_latn: [lipti, lipat, patte chipak]
    ta: [மடங்கி, இலை மடிப்பு, இலை ஒட்டி]
    ta_latn: [madangi, ilai otti]

- code: leaf_holes
  name: {en: eaten leaves, hi: खाई हुई पत्तियां, ta: தின்னப்பட்ட இலைகள்}
  aliases:
    en: [holes in leaves, holes in the leaves, holes, eating leaves, eating the leaves, leaves eaten, chewed, defoliation]
    hi: [पत्तों में छेद, पत्तियों में छेद, छेद, पत्ते खा, पत्तियां खा, छलनी]
    hi_latn: [patto me ched, patton mein chhed, ched, chhed, patte kha, patti kha]
    ta: [இலையில் ஓட்டை, ஓட்டை, இலையில் துளை, இலையை தின்னுது, இலையை சாப்பிடுது, இலையை கடித்து]
    ta_latn: [ilaiyil ottai, ottai, ilaiya thinnuthu, ilai sapiduthu]

- code: whorl_damage
  parent_code: leaf_holes
  name: {en: damage in the whorl, hi: पोंगे में नुकसान, ta: குருத்தில் சேதம்}
  aliases:
    en: [whorl, sawdust in the whorl, funnel]
    hi: [पोंगा, पोंगे, गोभ में, पोंगली]
    hi_latn: [ponga, ponge, gobh me]
    ta: [குருத்தில் புழு, குருத்தை தின்னுது]
    ta_latn: [kuruthil puzhu, kuruthula puzhu]

- code: leaf_tunnels
  name: {en: winding lines in leaves, hi: पत्तियों में टेढ़ी लकीरें, ta: இலையில் வளைந்த கோடுகள்}
  aliases:
    en: [tunnels, zigzag lines, winding lines, mines, trails]
    hi: [सुरंग, टेढ़ी मेढ़ी, लकीरें]
    hi_latn: [surang, tedhi medhi, lakire]
    ta: [வளைந்த கோடு, கோலம் போல, சுரங்கம்]
    ta_latn: [kolam pola, valaintha kodu]

- code: silver_streaks
  name: {en: white or silver streaks, hi: सफेद या चांदी जैसी धारियां, ta: வெள்ளை அல்லது வெள்ளி நிறக் கோடுகள்}
  aliases:
    en: [silvery, silver streaks, white streaks, white stripes, white lines, leaves turning white]
    hi: [सफेद धारी, सफेद धारियां, चांदी जैसी, पत्ते सफेद, पत्तियां सफेद]
    hi_latn: [safed dhari, safed dhariyan, patte safed]
    ta: [வெள்ளை கோடு, வெள்ளி நிறம், இலை வெள்ளையாக]
    ta_latn: [vellai kodu, ilai vellaiya]

- code: white_powder
  name: {en: white powder, hi: सफेद पाउडर, ta: வெள்ளைப் பொடி}
  aliases:
    en: [powdery coating, white coating, white dust, ash like]
    hi: [सफेद चूर्ण, सफेद परत, राख जैसा, आटे जैसा]
    hi_latn: [safed powder, safed churn, safed parat]
    ta: [வெள்ளை பொடி, வெள்ளை மாவு, சாம்பல் போல, வெள்ளை பவுடர்]
    ta_latn: [vellai podi, vellai maavu, vellai powder]

- code: rust_powder
  name: {en: yellow or rusty powder, hi: पीला या जंग जैसा पाउडर, ta: மஞ்சள் அல்லது துரு நிறப் பொடி}
  aliases:
    en: [yellow powder, orange powder, brown powder, yellow stripes, yellow lines, yellow streaks, like turmeric, pustules, orange spots, rusty]
    hi: [पीला पाउडर, हल्दी जैसा, पीली धारी, पीली धारियां, पीली लकीर, जंग जैसा, नारंगी, फफोले]
    hi_latn: [peela powder, pila powder, haldi jaisa, peeli dhari, peeli lakeer, jang jaisa]
    ta: [மஞ்சள் பொடி, துரு போல, ஆரஞ்சு புள்ளி, மஞ்சள் கோடு]
    ta_latn: [manjal podi, thuru pola, manjal kodu]

- code: mould_growth
  name: {en: woolly mould, hi: रुई जैसी फफूंद, ta: பஞ்சு போன்ற பூசணம்}
  aliases:
    en: [white growth, cottony growth, fuzzy growth, grey growth, white fungus]
    hi: [सफेद फफूंद, सफेद फफूंदी]
    hi_latn: [safed fafund, safed fungus]
    ta: [வெள்ளை பூஞ்சை, வெள்ளை பூசணம்]
    ta_latn: [vellai poonjai, vellai poosanam]

- code: black_powder
  name: {en: black powder in the ear, hi: बाली में काला चूर्ण, ta: கதிரில் கருப்புப் பொடி}
  aliases:
    en: [black powder, black ears, ears turning black, black whip]
    hi: [काला पाउडर, काला चूर्ण, बाली काली, बालियां काली, काली बाली]
    hi_latn: [kala powder, bali kali, kali bali]
    ta: [கருப்பு பொடி, கதிர் கருப்பு]
    ta_latn: [karuppu podi, kathir karuppu]

- code: sticky_leaves
  name: {en: sticky or sooty leaves, hi: चिपचिपी या काली परत वाली पत्तियां, ta: பிசுபிசுப்பான அல்லது கரி படிந்த இலைகள்}
  aliases:
    en: [sticky, honeydew, sooty, black coating]
    hi: [चिपचिपा, चिपचिपी, चिपचिपे, काली परत]
    hi_latn: [chipchipa, chipchipi, kali parat]
    ta: [பிசுபிசுப்பு, பிசுபிசுப்பாக, தேன் போல, கரும்படலம்]
    ta_latn: [pisupisuppu, pisu pisu]

- code: webbing
  name: {en: fine webs, hi: बारीक जाले, ta: மெல்லிய வலை}
  aliases:
    en: [webs, webbing, spider web]
    hi: [जाला, जाले]
    hi_latn: [jala, jaala, jaale]
    ta: [நூலாம்படை, சிலந்தி வலை]
    ta_latn: [noolambadai, silanthi valai]

- code: leaf_drop
  name: {en: falling leaves, hi: पत्तियां झड़ना, ta: இலை உதிர்தல்}
  aliases:
    en: [leaves falling, leaves are falling, leaf fall, leaf drop, leaf shedding]
    hi: [पत्ते झड़, पत्ते गिर, पत्तियां गिर, पत्तियां झड़]
    hi_latn: [patte jhad, patte gir, patti gir]
    ta: [இலை உதிருது, இலை கொட்டுது, இலைகள் உதிர்கின்றன]
    ta_latn: [ilai uthiruthu, ilai kottuthu]

- code: small_leaves
  name: {en: 'small, bunched leaves', hi: छोटी गुच्छेदार पत्तियां, ta: சிறுத்த கொத்தான இலைகள்}
  aliases:
    en: [small leaves, tiny leaves, bushy, bunched leaves]
    hi: [पत्ते छोटे, पत्तियां छोटी, झाड़ी जैसा]
    hi_latn: [patte chote, patti choti, jhadi jaisa]
    ta: [இலை சிறுத்து, கொத்தாக, சிறிய இலை]
    ta_latn: [ilai siruthu, kothaga]
