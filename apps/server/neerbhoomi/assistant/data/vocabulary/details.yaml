# Products that a crop's fertilizer schedule or a fact is keyed by.
nutrient:
  urea: urea, nitrogen, yuriya, uria, urya, you rear, your area, यूरिया, यूरिआ, नाइट्रोजन, யூரியா, உரியா, தழைச்சத்து
  dap: dap, d a p, phosphorus, diammonium phosphate, डीएपी, डी ए पी, டிஏபி, டி ஏ பி
  potash: potash, potassium, mop, muriate of potash, पोटाश, பொட்டாஷ், பொட்டாஸ்
  ssp: ssp, super, super phosphate, single super phosphate, single superphosphate, सुपर, सुपर फॉस्फेट, சூப்பர், சூப்பர் பாஸ்பேட்
  npk: npk, n p k, complex, एनपीके, காம்ப்ளெக்ஸ், காம்ப்ளக்ஸ்
  zinc: zinc, zink, zn, znso, zinc sulphate, jink, जिंक, துத்தநாகம், துத்தநாக, துத்தநாக சல்பேட், ஜிங்க், ஜின்க், சிங்க்
  boron: boron, borax, बोरॉन, बोरान, बोरेक्स, सुहागा, போரான், போராக்ஸ்
  iron: iron, ferrous, ferrous sulphate, लोहा, இரும்பு
  sulphur: sulphur, sulfur, bentonite sulphur, gandhak, सल्फर, गंधक, கந்தகம்
weed:
  grasses: grasses, grass, grassy, narrow leaf, narrow leaved, phalaris, wild oat, gulli danda, mandusi, sakri patti, jangli jai, gehu ka mama, gehusa, गुल्ली डंडा, मंडूसी, संकरी पत्ती, जंगली जई, गेहूं का मामा, புல், pul
  broadleaf: broadleaf, broad leaf, broad leaved, bathua, bathuwa, bathu, chenopodium, chaudi patti, chodi patti, jangli palak, hirankhuri, बथुआ, बथुवा, चौड़ी पत्ती, जंगली पालक, हिरनखुरी, அகன்ற இலை
  sedges: sedge, sedges, nut grass, nutsedge, cyperus, motha, मोथा, கோரை, korai
# These choose among the facts of the knowledge base, wherever they stand in a request.
detail:
  basmati: basmati, bansmati, scented, sugandhit, 1121, 1509, 1718, 1847, सुगंधित, बासमती, பாஸ்மதி
  kabuli: kabuli, dollar chana, काबुली, डॉलर चना, காபூலி
  fodder: fodder, forage, chara, chari, चारा, चरी, தீவனம், தீவன, பசுந்தீவனம்
  flood_prone: flood, flooded, submergence, low land, बाढ़, வெள்ளம்
  kharif: kharif, rainy season, barsati, खरीफ, बरसाती, காரிஃப்
  rabi: rabi, रबी, ரபி
  boro: boro, बोरो
  summer: summer, zaid, zayad, jayad, garma, garmi, spring, ज़ायद, गरमा, गर्मी, ग्रीष्मकालीन, बसंत, கோடை, kodai
  kuruvai: kuruvai, sornavari, swarnavari, குறுவை, சொர்ணவாரி
  navarai: navarai, நவரை
  samba: samba, சம்பா
  thaladi: thaladi, thaaladi, late samba, pishanam, தாளடி, பிசானம்
  oil: oil content, oil percentage, तेल, tel, எண்ணெய்ச் சத்து
  pest: insect, pest, bug, worm, keeda, keede, kida, kide, keet, kit, कीड़ा, कीट, பூச்சி, புழு, poochi, puzhu
  disease: disease, rog, bimari, रोग, बीमारी, நோய், noi
  also: also, too, as well, bhi, भी, கூட, kooda
  cancel: cancel, कैंसिल, கேன்சல்
# By the side on which they stand of what they deny.
negation:
  before: not, no, isnt, wasnt, without, instead, except
  after: nahi, nahin, nhi, na, mat, नहीं, नही, ना, मत, कोनी, இல்ல, இல்லை, இல்லீங்க, இல்லங்க, வேணாம், வேண்டாம், illa, illai, illanga, venam, venaam, vendam
hesitation:
  hesitation: wait, but, dont, wrong, maybe, lekin, magar, ruko, galat, shayad, लेकिन, मगर, रुको, रुकिए, गलत, शायद, ஆனா, ஆனால், இரு, இருங்க, தப்பு, aana, irunga, thappu
# The forms in which a crop is traded.
form:
  green: green, raw, hara, hari, हरा, कच्चा, பச்சை, pachai, வாழைக்காய்
  dry: dry, red, lal, sukhi, लाल, सूखा, வற்றல், காய்ந்த, vathal
  basmati: basmati, बासमती, பாஸ்மதி
  kabuli: kabuli, dollar, काबुली, डॉलर
  copra: copra, खोपरा, கொப்பரை, kopparai
  lemon: lemon, lime, nimbu, नींबू, எலுமிச்சை
  orange: orange, santra, संतरा, ஆரஞ்சு
  sweet_lime: sweet lime, mosambi, मौसंबी, சாத்துக்குடி
  kinnow: kinnow, किन्नू
# What "what did you say about...?" is about. The codes are intents.
recalled:
  irrigation: water, watering, irrigation, pump, pani, paani, sinchai, पानी, सिंचाई, தண்ணீர், தண்ணி, பாசனம், thanni
  crop_health: health, satellite, image, picture, सेहत, तस्वीर, सैटेलाइट, செயற்கைக்கோள், படம்
  weather: weather, rain, frost, mausam, barish, मौसम, बारिश, पाला, வானிலை, மழை, mazhai
  pest_control: medicine, spray, pest, disease, insect, dawa, dawai, दवा, दवाई, स्प्रे, छिड़काव, कीड़ा, रोग, மருந்து, பூச்சி, நோய், marundhu
  fertilizer_dose: fertilizer, fertiliser, khad, khaad, खाद, உரம், uram
  weed_control: weed, kharpatwar, खरपतवार, களை, kalai
  sowing_date: sow, sowing, buvai, बुवाई, விதைப்பு
  seed_variety: variety, seed, kism, beej, किस्म, बीज, ரகம், விதை, ragam
  harvest: harvest, katai, कटाई, அறுவடை
  market_price: price, rate, bhav, भाव, रेट, விலை, vilai
  government_scheme: scheme, subsidy, yojana, योजना, सब्सिडी, திட்டம், மானியம்
