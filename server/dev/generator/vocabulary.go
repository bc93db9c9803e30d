package generator

// The people, places and numbers that these lists combine into are invented.
var (
	givenNames = []string{
		"Ama", "Kwame", "Efua", "Kwabena", "Adwoa", "Yaw", "Afia", "Kwaku", "Akua", "Kwadwo", "Yaa", "Kwasi", "Abena",
		"Kojo", "Comfort", "Emmanuel", "Gifty", "Samuel", "Mercy", "Ibrahim", "Fuseina", "Isaac", "Vida", "Alhassan",
		"Dzifa", "Sɛlɔm", "Patience", "Richmond", "Naa", "Ɛsinam", "Ebenezer", "Salamatu", "Nana Yaw", "Maame", "Prince",
		"Beatrice", "Fiifi",
	}
	familyNames = []string{
		"Boateng", "Asante", "Ɔpɔku", "Osei", "Appiah", "Agyemang", "Serwaa", "Acheampong", "Antwi", "Bonsu", "Sarpong",
		"Amoako", "Gyamfi", "Nyarko", "Dɔnkɔ", "Kyei", "Adjei", "Yeboah", "Ofori", "Ŋmɛtɛ", "Abdulai", "Mahama", "Tetteh",
		"Agbɛkɔ", "Fosu", "Amponsah", "Baffoe", "Konadu", "Oduro", "Danquah", "Nkansah", "Addo", "Issah", "Prempeh",
		"Twumasi", "Ansah", "Badu", "Marfo", "Owusu-Ansah", "Awuah", "Boakye",
	}
	neighbourhoods = []string{
		"Bantama", "Tafo", "Asafo", "Kwadaso", "Suame", "Asokwa", "Ayigya", "Santasi", "Abrepo", "Aboabo", "Atonsu",
		"Tanoso", "Ashtown", "Oforikrom", "Ahinsan", "Patasi",
	}
	landmarks = []string{
		"behind the lorry park", "near the market gate", "blue kiosk by the junction", "opposite the Methodist church",
		"next to the central mosque", "chop bar by the taxi rank", "green gate after the school", "behind the filling station",
		"salon near the post office", "last house before the bridge", "cold store on the main road", "near the health centre",
	}
	phonePrefixes = []string{"024", "054", "055", "020", "050", "027", "026", "059"}

	catalogue = []product{
		{name: "Double-door fridge", priceCedis: 4200, markupPercent: 25},
		{name: "Table-top fridge", priceCedis: 1900, markupPercent: 20},
		{name: "Chest freezer 200 L", priceCedis: 3600, markupPercent: 25},
		{name: "32-inch television", priceCedis: 1600, markupPercent: 20},
		{name: "43-inch smart television", priceCedis: 2800, markupPercent: 20},
		{name: "Four-burner gas cooker", priceCedis: 2200, markupPercent: 20},
		{name: "Twin-tub washing machine", priceCedis: 2500, markupPercent: 25},
		{name: "Smartphone 128 GB", priceCedis: 1800, markupPercent: 30},
		{name: "Sewing machine", priceCedis: 1200, markupPercent: 20},
		{name: "Solar home kit", priceCedis: 2400, markupPercent: 15},
		{name: "Standing fan", priceCedis: 650, markupPercent: 20},
		{name: "Motorbike 125cc", priceCedis: 12000, markupPercent: 30},
	}

	routineNotes = []note{
		{kind: "call", text: "Reminded about this week's instalment."},
		{kind: "call", text: "Asked for the balance. Will send the next one by mobile money."},
		{kind: "visit", text: "Goods checked and in good condition."},
		{kind: "note", text: "Best to visit before 10 am, or after the market closes."},
		{kind: "note", text: "Interested in a second item once this one is paid off."},
		{kind: "note", text: "Sister pays when the customer travels."},
	}
	arrearsNotes = []note{
		{kind: "visit", outcome: "not_at_home", text: "Shop was locked. Left word with the neighbour."},
		{kind: "visit", outcome: "not_at_home", text: "Travelled for a funeral, back next week."},
		{kind: "visit", outcome: "refused", text: "Says business is slow and cannot pay this week."},
		{kind: "call", text: "Phone was off. Will try again tomorrow."},
	}
	promiseTexts = []string{"Will pay after market day.", "Salary is late. Will pay when it comes.", "Will send it by mobile money."}
)
