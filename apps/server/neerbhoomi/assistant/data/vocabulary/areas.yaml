# Attributes that show the area of a question. A longer name hides the names inside it.
attribute:
  water: water, pani, paani, पानी, தண்ணீர், தண்ணி, நீர், thanni, thanneer, tanni
  irrigating: watering, watered, irrigate, irrigation, i water, to water, we water, sinchai, sichai, सिंचाई, सींच, सींचा, பாசனம், பாசன, நீர்ப்பாசனம், பாய்ச்ச*, பாச்ச*, pasanam, paich*, paaich*, patwan, palewa, पटवन, पलेवा, bharai, canal turn, my turn, nahar ki bari, नहर की बारी, नहर का पानी, second irrigation, third irrigation, पानी दूं, पानी दें, पानी देना, पानी लगाऊं, पानी कितना दूं, पानी कितना दें, pani du, pani dena, pani lagau, pani kitna du, எவ்வளவு விடணும், தண்ணி விடணும், evlo vidanum, thanni vidanum
  pump: pump, pumping, motor, tubewell, tube well, borewell, valve, drip, sprinkler, पंप, पम्प, मोटर, ट्यूबवेल, बोरिंग, ड्रिप, மோட்டார், மோட்டர், பம்ப், பம்பு, சொட்டுநீர், hp, power, electricity, bijli, boring, बिजली, लाइट, எச்பி, கரண்ட், fuhara, fuhare, fawara, फुहारा
  soil_moisture: sensor, moisture, nami, सेंसर, नमी, சென்சார், ஈரம், eeram, how dry, how wet, water left, kitna pani bacha, पानी बचा है, कितनी नमी
  last_watering: last water, last watered, last watering, last irrigate, last irrigation, पिछली बार, पिछली सिंचाई, पिछला पानी, आखिरी बार, pichli baar, pichli sinchai, pichla pani, aakhri baar, last time, கடைசியா*, kadaisiya, days since, long since, कितने दिन हो गए, kitne din ho gaye, did you write, did you log, did you note, got recorded, you recorded, you logged, kya likha, kya darj, क्या लिखा, क्या दर्ज
  irrigation_end: stop water, stop watering, stop irrigation, stop irrigating, final irrigation, kab band, कब बंद, बंद कब, आखिरी पानी, आखिरी सिंचाई, aakhri pani, last pani, கடைசி தண்ணி, நிறுத்த*, niruthanum, sinchai band kare, pani band kare, pani band karu, सिंचाई बंद करें, पानी बंद करें, पानी बंद करूं
  all_fields: which field, which plot, which one first, my fields, all fields, all the fields, all three, three fields, every field, each field, any field, kis khet, kaun se khet, kaun sa khet, konse khet, konsa khet, sab khet, sabhi khet, teeno, किस खेत, कौन से खेत, कौन सा खेत, कौनसे खेत, सभी खेत, सब खेत, सारे खेत, तीनों, पहले किसमें, पहले किसको, पहले किसे, எந்த வயல், எல்லா வயல், மூணு வயல், எதுக்கு முதல்ல, endha vayal, entha vayal, which of the, which of my, which one, of the three, kisme pehle, pehle kisko, pehle kisme, pehle kise, teeno me, तीनों में, किसमें पहले, किसको पहले, மூணு வயல்ல, moonu vayal, everything, other two, kisme, किसमें, बाकी दोनों, बाकी खेत, baki dono, baki khet, மத்த வயல், matha vayal, matha rendum, மத்த ரெண்டும், மற்ற வயல்
  jobs: job, task, work, to do list, what should i do, what do i have to do, what to do, what do i need to do, kaam, काम, क्या क्या करना, வேலை, velai, left to do, need to do, have to do, to be done, kya karna hai, क्या करना है, என்ன பண்ணணும், என்ன செய்யணும், enna pannanum, kaam chhut, kaam chhoot, काम छूट

  weather: weather, whether data, whether information, whether report, forecast, climate, sunny, sun, cloudy, mausam, mosam, mousam, mausum, dhoop, मौसम, धूप, வானிலை, வெதர், கிளைமேட், vaanilai, wather
  temperature: temperature, hot, heat, cold, cold wave, heat wave, degrees, garmi, tapman, thand, sardi, गर्मी, तापमान, ठंड, सर्दी, टेंपरेचर, வெப்பநிலை, வெப்பம், வெயில், குளிர், veyil, kulir
  rain: rain, rained, rainfall, shower, drizzle, drizzled, precipitation, monsoon, mansoon, barish, baarish, barsat, varsha, barsega, pani girega, pani barsa, बारिश, बरसात, वर्षा, बरसेगा, बरसा, पानी गिरेगा, पानी गिरा, पानी बरसा, पानी बरसेगा, मींह, बूंदाबांदी, मानसून, மழை, பருவமழை, கனமழை, தூறல், mazhai, mazha, malai, mavath, mawath, मावठ, meeh, meh, मेह, bauchhar, बौछार, बरसेंगे, சாரல்
  wind: wind, windy, humidity, hawa, हवा, காற்று, காத்து, ஈரப்பதம், kaathu, kaatru
  frost: frost, pala, paala, पाला, உறைபனி, பனி விழுமா, freeze, freezing
  spray: spray, chidkav, chhidkav, chidkaw, स्प्रे, छिड़क*, தெளி*, அடிக்க*, அடிச்ச*, ஸ்ப்ரே, adikk*, adika*, adich*, thelikk*, foliar, இலை வழி, இலைவழி*

  health: health, healthy, vigour, vigor, stress, stressed, greenness, greenery, weak, sehat, halat, haal, hariyali, kamjor, सेहत, हालत, हाल, स्वास्थ्य, स्वस्थ, हरियाली, कमजोर, ஆரோக்கிய*, செழிப்பு, arokiyam
  status: how is, hows, how are, how does, doing, condition, status, report, kaisi, kaisa, kesi, कैसा है, कैसी, कैसा, स्थिति, स्टेटस, ठीक है ना, ठीक तो, எப்படி இருக்கு, எப்படி இருக்கிறது, எப்படி உள்ளது, எப்டி இருக்கு, நல்லா இருக்கா, நிலவரம், நிலை, eppadi irukku, epdi iruku, looking, theek hai na, thik hai na, theek to, sahi hai na, nalla iruka, nilavaram, any problem, anything wrong, koi dikkat, कोई दिक्कत
  satellite: satellite, ndwi, ndre, evi, savi, remote sensing, vegetation index, सैटेलाइट, सेटेलाइट, सैटलाइट, उपग्रह, செயற்கைக்கோள், செயற்கைகோள், சாட்டிலைட்*, சேட்டிலைட்*, set light, सेट लाइट, सैट लाइट, satelite
  ndvi: ndvi, एनडीवीआई
  image: image, imagery, picture, photo, tasvir, तस्वीर, फोटो, इमेज, படம், போட்டோ, padam
  age: how old, what stage, which stage, days old is, kitne din ki, kitne din ka, kitni purani, कितने दिन की, कितने दिन का, कितनी पुरानी, किस अवस्था, कौन सी अवस्था, स्टेज, எந்த நிலை, எத்தனை நாள் ஆச்சு, எத்தனை நாள் பயிர், எந்தப் பருவத்துல, எந்த பருவத்துல, ethana naal aachu, kis stage, kis avastha
  growth: growth, grow better, not growing, development, improve, improvement, boost, booster, tonic, hormone, regulator, promoter, pgr, pgp, increase, enhance, badhwar, badwar, badhvar, badvar, badhane, badhaye, vridhi, vriddhi, vikas, बढ़वार, बढ़ाएँ, बढ़ाने, बढ़ नहीं, वृद्धि, विकास, ग्रोथ, टॉनिक, வளர்ச்சி, அதிகரிக்க, வளர, வளரல, ஊக்கி, valarchi, enhancement, zyme, biozyme, vitamin, humic, sagarika, seaweed, quality, promote, induce, develop, enlarge, badat, badhat
  tillering: tiller, tillering, branching, futav, kalle, फुटाव, कल्ले, தூர், தூர் கட்ட
  flowering: flowering, more flowers, flower initiation, flower growth, flower setting, phool lane, फूल लाने, ज्यादा फूल, பூக்க, பூ பிடிக்க, பூ உற்பத்தி, fruit nahi, phal nahi, fal nahi, phool nahi, no flowers, no fruit, not flowering, fruiting, फल नहीं, फूल नहीं
  fruit_size: size, bigger, bulb development, fruit development, fruit growth, grain filling, mota, moti, akar, मोटा, मोटी, आकार, साइज, பெருக்க, பருமன்

  attack: attack, infestation, infection, incidence, plant protection, crop protection, prakop, प्रकोप, தாக்குதல், தாக்கம், paudh sanrakshan, paudh suraksha, fasal suraksha, पौध संरक्षण, பயிர் பாதுகாப்பு
  pest: insect, pest, bug, worm, larva, insecticide, keeda, kida, kira, kiday, keet, kit, keetnashak, कीड़ा, कीट, कीटनाशक, பூச்சி, புழு, வண்டு, பூச்சிக்கொல்லி, poochi, puzhu, ant, grub, fly, moth, spider, keda, sudi, cutter
  disease: disease, fungicide, rog, bimari, रोग, बीमारी, फफूंदनाशक, நோய், noi, fungi
  medicine: medicine, pesticide, chemical, product, dawa, dawai, dava, दवा, दवाई, மருந்து, marundhu, marunthu, केमिकल, கெமிக்கல், दावा

  fertilizer: fertilizer, fertiliser, fertilize, fertilization, fert, ferti, manure, manuring, nutrient, nutrition, khad, khaad, urvarak, urbark, urwark, poshak, खाद, उर्वरक, पोषक, உரம், உர, உரமி*, சத்து, ஊட்டச்சத்து, எரு, uram, fertigation, another bag
  urea: urea, nitrogen, yuriya, uria, यूरिया, नाइट्रोजन, யூரியா, தழைச்சத்து, you rear, your area, urya, यूरिआ, உரியா
  dap: dap, d a p, phosphorus, डीएपी, डी ए पी, டிஏபி
  potash: potash, potassium, mop, पोटाश, பொட்டாஷ்
  npk: npk, एनपीके, காம்ப்ளெக்ஸ், complex, காம்ப்ளக்ஸ்
  zinc: zinc, zink, zn, znso, zinc sulphate, jink, जिंक, துத்தநாகம், ஜிங்க், ஜின்க், சிங்க்
  boron: boron, borax, बोरॉन, बोरान, போரான், बोरेक्स, सुहागा, போராக்ஸ்
  iron: iron, ferrous, ferrous sulphate, लोहा, இரும்பு
  sulphur: sulphur, sulfur, gandhak, सल्फर, गंधक, கந்தகம்
  micronutrient: micronutrient, micro nutrient, manganese, magnesium, सूक्ष्म पोषक, நுண்ணூட்ட*, मैंगनीज, मैगनीज, मैग्नीज, மாங்கனீசு, மாங்கனீஸ்
  other_nutrient: calcium, molybdenum, मैग्नीशियम, मैगनीशियम, कैल्शियम, मोलिब्डेनम, மெக்னீசியம், கால்சியம்
  basal: basal, அடியுரம், அடி உரம், அடி உர, adi uram, adiyuram
  top_dressing: top dressing, top dress, second dose, next dose, dusri khad, टॉप ड्रेसिंग, दूसरी खाद, மேலுரம், மேலுர, மேல் உரம், மேல் உர, mel uram

  weed: weed, weeding, weeded, weedicide, herbicide, sedge, hoeing, kharpatwar, kharpatvar, khar patwar, ghas, ghaas, nirai, nindai, खरपतवार, खरपतवारनाशी, घास, निराई, களை, களைக்கொல்லி, களையெடு*, kalai, kalaikolli, kachra, ninda, nadin, nadeen, gudai, कचरा, निंदाई, गुड़ाई
  grasses: grass, grassy, narrow leaf, narrow leaved, phalaris, wild oat, gulli danda, mandusi, sakri patti, jangli jai, गुल्ली डंडा, मंडूसी, संकरी पत्ती, जंगली जई, புல், pul, gehu ka mama, gehusa, गेहूं का मामा
  broadleaf: broad leaf, broad leaved, bathua, bathu, chenopodium, chaudi patti, chodi patti, बथुआ, चौड़ी पत्ती, அகன்ற இலை

  sowing: sow, sown, sowed, sawing, showing time, planting, planted, to plant, i plant, transplant, buvai, buwai, buai, bubai, bijai, bone, boye, bona, ropai, बुवाई, बुआई, बिजाई, बो, बोना, बोने, बोएँ, बोऊँ, बोया, बोई, बोते, रोपाई, விதைக்க*, விதைப்பு, விதைச்ச*, வெதைக்க*, விதை பருவம், நடவு, நடலாம், நடலாமா, பட்டம், nadavu, pattam, boni, bovni, ropni, बोनी, रोपनी, bo, bou, boun, boyen, boya, vedhaik*, vidhaik*, vithaik*, vethaik*, நடணும், நடுறது, நடவேண்டும், nadalam, nadanum, sowing
  cultivation: cultivation, cultivate, farming, grow, grown, growing, cultural practice, package of practice, kheti, khati, खेती, சாகுபடி, பயிரிட*
  any_crop: which crop, what crop, suitable crop, crop suitable, next crop, what can i sow, what to sow, what should i sow, what should i plant, what should i grow, what can i grow, what to grow, what to plant, kaun si fasal, konsi fasal, kon si fasal, kya boye, kya lagaye, कौन सी फसल, कौनसी फसल, क्या बोएँ, क्या बोऊँ, क्या बो, क्या लगाएं, क्या लगाऊं, अगली फसल, என்ன பயிர், எந்த பயிர், என்ன விதைக்கலாம், உகந்த பயிர், ஏற்ற பயிர், enna payir, seasonal crop, vegetable crops, suitable vegetable, vegetables suitable
  spacing: spacing, distance, far apart, duri, doori, दूरी, இடைவெளி, idaiveli
  depth: depth, deep, gahrai, गहराई, गहरा, ஆழம்
  nursery: nursery, narsari, bichda, bichra, paniri, नर्सरी, बिचड़ा, पनीरी, நாற்றங்கால்
  intercrop: intercrop, inter crop, intercropping, mixed crop, mixed cropping, sahfasli, सहफसली, अंतरवर्ती, ஊடுபயிர், ஊடு பயிர்
  pruning: pruning, prune, katai chatai, chatai, छंटाई, कटाई छंटाई, கவாத்து
  land_preparation: land preparation, field preparation, ploughing, jutai, khet ki taiyari, जुताई, खेत की तैयारी, உழவு
  soil: soil, ground, mitti, मिट्टी, மண், மண்ணு, mannu, zameen, jameen, mud, land, ज़मीन, माटी, khurpi, खुरपी, mutthi, मुट्ठी
  variety: variety, var, verity, cultivar, species, kism, kisme, kisam, prajati, jati, किस्म, प्रजाति, वैरायटी, वेरायटी, ரகம், இரகம், ragam, rakam
  seed: seed, seedling, sapling, planting material, beej, bij, बीज, விதை, வெத, கன்று, நாற்று, vidhai, vithai, vedhai, vethai
  seed_rate: seed rate, seed requirement, beej dar, बीज दर, விதையளவு, விதை அளவு, seed per, seed an acre, more seed, beej zyada, beej jyada, zyada beej, jyada beej, बीज ज्यादा, ज्यादा बीज
  seed_treatment: seed treatment, sett treatment, seedling treatment, bijopchar, beej shodhan, बीजोपचार, நேர்த்தி, விதைநேர்த்தி, nerthi, treat the seed, treat seed, beej ko kya laga, बीज को क्या लगा, बीज में क्या लगा, soak the seed, soak seed, seed soaking, beej bhigo, बीज भिगो, ஊற வைக்கணும், ஊற வைக்க, oora vaikanum
  harvest: harvest, ripe, ready, mature, maturity, picking, pick, pluck, dig, digging, threshing, katai, khudai, tudai, कटाई, काट, कटेगी, कटेगा, खुदाई, खोद, तुड़ाई, तोड़, चुनाई, पकेगी, पकेगा, पकने, तैयार हो, तैयार होगी, तैयार होगा, அறுவடை, அறுப்பு, அறுக்க*, வெட்டலாம், வெட்டணும், பறிக்க*, பிடுங்கலாம், தோண்டலாம், katne, aruvadai, katni, gahai, chunai, कटनी, गहाई, thondalam, arukkalam, khodu, khodna, khodne, pak jayega, pakega, pakegi, पक जाएगा, पक जाएगी, parikalam, parikkalam, todu, tode, todna
  storage: store, storage, storing, post harvest, bhandaran, भंडारण, स्टोर, சேமிப்பு, சேமிப்பது, சேமிக்க*, semikkanum
  yield: yield, production, paidawar, upaj, utpadan, पैदावार, उपज, उत्पादन, झाड़, மகசூல், விளைச்சல், magasool
  duration: duration, avadhi, अवधि, வயது, கால அளவு

  price: price, rate, ret, prize, bhav, bhaav, bhaw, bhao, daam, kimat, भाव, दाम, कीमत, रेट, मूल्य, விலை, வெல, ரேட், ரேட்டு, vilai, mulya, fetching, going for, selling at
  market: market, mkt, mandi, apmc, trader, bazar, bajar, मंडी, बाज़ार, சந்தை, மார்க்கெட்*, மண்டி, commodity
  selling: sell, selling, sale, beche, bechu, bechna, bech, bik, teji, बिक, बेच*, விற்க*, விக்க*
  support_price: msp, m s p, support price, government rate, government price, frp, samarthan, samarthan mulya, sarkari rate, sarkari bhav, एमएसपी, समर्थन, समर्थन मूल्य, सरकारी रेट, सरकारी भाव, ஆதரவு விலை, ஆதார விலை, அரசு விலை, கொள்முதல் விலை, டிபிசி, government paying, government pay, government buying, sarkar kya de, सरकार क्या दे
  scheme: scheme, subsidy, sabsidi, loan, lone, insurance, insure, instalment, installment, compensation, pension, beneficiary, grant, yojana, yojna, anudan, chhut, bima, kist, karj, muavza, योजना, स्कीम, सब्सिडी, अनुदान, छूट, बीमा, किस्त, कर्ज़, लोन, ऋण, मुआवज़ा, திட்டம், மானிய*, காப்பீடு, இன்சூரன்ஸ், கடன், லோன், தவணை, இழப்பீடு, நிவாரணம், maaniyam, thittam, kadan, beema, kyc, ekyc, dbt, relief, debt, केवाईसी, கேஒய்சி, के वाई सी, kisan card, किसान कार्ड, லிமிட், kaapeedu, kappeedu

  livestock: cow, buffalo, cattle, calf, goat, goatery, sheep, pig, piggery, poultry, hen, chicken, duck, rabbit, emu, fish, fishery, dairy, milk, livestock, veterinary, husbandry, dog, gaay, gay, gabhin, bachda, bhains, bhais, bakri, murgi, machli, pashu, pasu, doodh, गाय, भैंस, बछड़ा, बकरी, मुर्गी, मछली, पशु, दूध, மாடு, மாட்டுக்கு, பசு, ஆடு, ஆட்டுக்*, கோழி, மீன், கால்நடை, maadu, aadu, kozhi, animal, vet, dariy
  office: office, officer, department, dept, address, kvk, kendra, university, college, institute, research station, training, mela, exhibition, adhikari, karyalay, vibhag, prashikshan, अधिकारी, दफ्तर, कार्यालय, विभाग, प्रशिक्षण, ट्रेनिंग, அலுவலர், அலுவலகம், முகவரி, பயிற்சி, ஆராய்ச்சி, center, centre, laboratory, lab, fair, vidyapeeth
  scouting: scout, scouted, scouting, checked for pests, walked the field, nigrani, निगरानी, खेत का चक्कर, வயலைச் சுற்றி, கண்காணி*
  fog: fog, foggy, smog, kohra, dhund, dhundh, कोहरा, धुंध, பனிமூட்டம், மூடுபனி, பனி
  cloud: cloud, badal, बादल, மேகம், மேகமூட்ட*, megam
  other_language: punjabi, telugu, marathi, bengali, gujarati, kannada, malayalam, पंजाबी, தெலுங்கு, மலையாளம்
  reminder: remind me to, reminder, alarm, yaad dilana, याद दिलाना, याद दिला देना, अलार्म
  storm: storm, thunderstorm, cyclone, hail, hailstorm, aandhi, toofan, ole, आँधी, तूफान, ओले, புயல், ஆலங்கட்டி, puyal
  non_farming: bijli kab aayegi, light kab aayegi, बिजली कब आएगी, लाइट कब आएगी, கரண்ட் எப்ப வரும், current eppo varum, movie, cinema, song, joke, election, lottery, horoscope, chunav, rashifal, फिल्म, सिनेमा, चुनाव, चुटकुला, लॉटरी, राशिफल, சினிமா, ரிலீஸ், தேர்தல், ஜோக், ராசிபலன்
